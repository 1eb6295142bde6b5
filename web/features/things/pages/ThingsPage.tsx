import type { KeyboardEvent, ReactElement } from 'react';
import { mdiPlus } from '@mdi/js';
import { useParams } from 'react-router';

import { Button } from '@web/components/Button';
import { useHasOpenDialog } from '@web/components/dialog/useDialog';
import { Page } from '@web/components/page/Page';
import { SearchField } from '@web/components/SearchField';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { DetailPanel } from '@web/features/detail/components/DetailPanel';
import { useOpenThingEditor } from '@web/features/editor/hooks/useOpenThingEditor';

import { EmptyListState } from '../components/EmptyListState';
import { FilterBar } from '../components/FilterBar';
import { SelectionBar } from '../components/SelectionBar';
import { ThingCards } from '../components/ThingCards';
import { ThingTable } from '../components/ThingTable';
import { useListedThings } from '../hooks/useListedThings';
import {
  focusThingList,
  useListFocusFallback,
} from '../hooks/useListFocusFallback';
import { useListParams } from '../hooks/useListParams';
import { useSearchQuery } from '../hooks/useSearchQuery';
import { useSelection } from '../hooks/useSelection';
import { SEARCH_FIELD_ID } from '../searchFieldId';
import styles from './ThingsPage.module.css';

function focusResults(event: KeyboardEvent): void {
  if (event.key === 'ArrowDown' && !event.nativeEvent.isComposing) {
    event.preventDefault();
    focusThingList();
  }
}

function ThingListPage(): ReactElement {
  const [params] = useListParams();
  const { query, setQuery, flushQuery } = useSearchQuery();
  const things = useListedThings({ ...params, q: query });
  const selection = useSelection(things);
  useListFocusFallback(selection.things.length > 0);
  const { addThing } = useOpenThingEditor();
  const addThingHere = (): void => addThing({ parentId: params.in });
  const ThingList = params.view === 'cards' ? ThingCards : ThingTable;

  return (
    <Page
      title="Things"
      layout="full"
      actions={
        <>
          <div role="search" className={styles.search}>
            <SearchField
              id={SEARCH_FIELD_ID}
              label="Search Things"
              shortcut="/"
              value={query}
              onChange={setQuery}
              onBlur={flushQuery}
              onKeyDown={focusResults}
            />
          </div>
          <Button variant="primary" icon={mdiPlus} onPress={addThingHere}>
            Add a Thing
          </Button>
        </>
      }
    >
      <FilterBar things={things} />
      {things.length > 0 ? (
        <ThingList things={things} query={query} selection={selection} />
      ) : (
        <FirstSyncGate>
          <EmptyListState
            query={query.trim()}
            onClearQuery={() => setQuery('')}
            onAdd={addThingHere}
          />
        </FirstSyncGate>
      )}
      {selection.things.length > 0 && <SelectionBar selection={selection} />}
    </Page>
  );
}

export function ThingsPage(): ReactElement {
  useListFocusFallback(useHasOpenDialog());
  useListFocusFallback(useParams().thingId !== undefined);

  return (
    <>
      <ThingListPage />
      <DetailPanel />
    </>
  );
}
