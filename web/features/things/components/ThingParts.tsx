import type { HTMLAttributes, ReactElement } from 'react';
import {
  mdiAlertOutline,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiTagOutline,
} from '@mdi/js';
import { Link } from 'react-router';

import type { MatchSnippet } from '@data/search/matchSnippet';
import { Icon } from '@web/components/Icon';
import { startThingDrag } from '@web/features/spaces/useThingDrag';
import { useThingPath } from '@web/hooks/useThingPath';

import type { Selection } from '../hooks/useSelection';
import type { VirtualThing } from '../hooks/useVirtualThings';
import styles from './ThingParts.module.css';

export interface ThingItemProps {
  item: VirtualThing;
  selection: Selection;
}

/** Returns the props that a table row and a card share. Dragging a selected Thing drags the selection. */
export function getItemProps({
  item,
  selection,
}: ThingItemProps): HTMLAttributes<HTMLElement> &
  Record<`data-${string}`, unknown> {
  const { thing, index, onFocus } = item;
  const isSelected = selection.hasThing(thing.id);
  return {
    'data-index': index,
    'data-selected': isSelected || undefined,
    draggable: true,
    onDragStart: event =>
      startThingDrag(
        event,
        isSelected ? selection.things.map(({ id }) => id) : [thing.id],
      ),
    onFocus,
  };
}

/** The name. It covers its row or card, so that a click anywhere opens the Thing. Space selects it. */
export function ThingLink({
  item,
  selection,
  isOpen,
}: ThingItemProps & { isOpen: boolean }): ReactElement {
  const { thing, isTabStop, hasConflict } = item;
  const getThingPath = useThingPath();
  return (
    <div className={styles.name}>
      <Link
        to={getThingPath(thing.id)}
        className={styles.link}
        aria-current={isOpen}
        tabIndex={isTabStop ? 0 : -1}
        draggable={false}
        onKeyDown={event => {
          if (event.key === ' ') {
            event.preventDefault();
            selection.toggleThing(thing.id, event.shiftKey);
          }
        }}
      >
        {thing.name}
      </Link>
      {thing.hasTag && (
        <Icon path={mdiTagOutline} size={15} label="Tag linked" />
      )}
      {hasConflict && (
        <span className={styles.conflict}>
          <Icon path={mdiAlertOutline} size={16} label="Conflict" />
        </span>
      )}
    </div>
  );
}

/** A native input, whose change event tells whether Shift is held. */
export function ThingCheckbox({
  item,
  selection,
}: ThingItemProps): ReactElement {
  const { thing, isTabStop } = item;
  const isSelected = selection.hasThing(thing.id);
  return (
    <span className={styles.checkbox}>
      <input
        type="checkbox"
        aria-label={`Select ${thing.name}`}
        checked={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        onChange={event =>
          selection.toggleThing(
            thing.id,
            (event.nativeEvent as MouseEvent).shiftKey,
          )
        }
      />
      <Icon
        path={isSelected ? mdiCheckboxMarked : mdiCheckboxBlankOutline}
        size={20}
      />
    </span>
  );
}

export function Snippet({ snippet }: { snippet: MatchSnippet }): ReactElement {
  return (
    <div className={styles.snippet}>
      <span>
        <bdi>
          {snippet.label}: {snippet.before}
        </bdi>
      </span>
      <mark className={styles.match}>{snippet.match}</mark>
      <span>{snippet.after}</span>
    </div>
  );
}
