import type { Family } from '@letterloft/catalog';
import { memo, type ReactElement, type ReactNode } from 'react';
import { FamilyCard } from '../../components/FamilyCard';
import { InstallControl } from '../../components/InstallControl';
import type { LinesOf } from '../../hooks/use-card-lines';
import { useInstall } from '../../hooks/use-install';
import { useStack } from '../../hooks/use-stack';

export interface CatalogCardProps {
  family: Family;
  width: number;
  linesOf?: LinesOf;
  /** The family was opened or installed. */
  onUse?: () => void;
}

// Subscribes on its own, so download progress does not redraw the card.
function CardControl({ family, onUse }: Pick<CatalogCardProps, 'family' | 'onUse'>): ReactElement {
  const controls = useInstall(family);
  const install = (): void => {
    onUse?.();
    controls.install();
  };
  return <InstallControl {...controls} install={install} />;
}

/** A card that opens its family's page and installs it. */
export const CatalogCard = memo(function CatalogCard({
  family,
  linesOf,
  onUse,
  ...props
}: CatalogCardProps & { children?: ReactNode; remark?: string }): ReactElement {
  const stack = useStack();
  const open = (): void => {
    onUse?.();
    stack.push('Font', { familyId: family.id });
  };
  return (
    <FamilyCard
      {...props}
      family={family}
      lines={linesOf?.(family) ?? []}
      control={<CardControl family={family} onUse={onUse} />}
      onPress={open}
    />
  );
});
