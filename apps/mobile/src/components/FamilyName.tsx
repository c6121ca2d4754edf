import type { Family } from '@letterloft/catalog';
import type { ReactElement } from 'react';
import { Lettering, type LetteringProps } from './Lettering';

interface Props extends Pick<LetteringProps, 'slot' | 'maxWidth' | 'ink'> {
  /** An installed family that has left the catalog has only its name. */
  family: Family | { name: string };
}

/** A family's name in its own face, in every list and on its page. */
export function FamilyName({ family, ...props }: Props): ReactElement {
  const drawn = 'previewImageUrl' in family ? family : undefined;
  return (
    <Lettering
      artwork={drawn && { url: drawn.previewImageUrl, box: drawn.previewBox }}
      text={family.name}
      colorFont={drawn?.colorFont}
      {...props}
    />
  );
}
