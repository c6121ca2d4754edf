import { useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface Props<Id> {
  label: string;
  /** The title of the sheet. */
  title: string;
  highlighted?: boolean;
  choices: { id: Id; label: string; value?: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

/** A chip that opens a sheet with a list to choose one from. */
export function ChoiceChip<Id extends string | undefined>({
  label,
  title,
  highlighted,
  choices,
  selectedId,
  onSelect,
}: Props<Id>): ReactElement {
  const [open, setOpen] = useState(false);
  const select = (id: Id): void => {
    setOpen(false);
    onSelect(id);
  };
  return (
    <>
      <Chip label={label} icon="chevron-down" selected={highlighted} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RowGroup role="radiogroup">
            {choices.map(({ id, ...choice }) => (
              <Row key={id ?? ''} {...choice} checked={id === selectedId} onPress={() => select(id)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
