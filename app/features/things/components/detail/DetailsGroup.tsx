import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import type { Detail, Thing } from '@data/records/thing';

/** A longer value goes below its label instead of beside it. */
const MAX_INLINE_LENGTH = 24;

function DetailRow({ label, value }: Detail): ReactElement {
  return value.length > MAX_INLINE_LENGTH ? (
    <ListGroup.Row isSelectable overline={label} title={value} />
  ) : (
    <ListGroup.Row isSelectable title={label} value={value} />
  );
}

interface DetailsGroupProps {
  thing: Thing;
  hasDescriptionRow: boolean;
}

/** The description, the notes, the serial and the custom details. */
export function DetailsGroup({
  thing: { description, notes, serial, details },
  hasDescriptionRow,
}: DetailsGroupProps): ReactElement {
  return (
    <ListGroup>
      {hasDescriptionRow && description !== null && (
        <ListGroup.Row
          isSelectable
          overline="Description"
          title={description}
        />
      )}
      {notes !== null && (
        <ListGroup.Row isSelectable overline="Notes" title={notes} />
      )}
      {serial !== null && <DetailRow label="Serial" value={serial} />}
      {details.map((detail, index) => (
        <DetailRow key={index} {...detail} />
      ))}
    </ListGroup>
  );
}
