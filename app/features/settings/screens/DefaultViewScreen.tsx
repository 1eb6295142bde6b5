import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';

import { ChoiceRow } from '../components/ChoiceRow';
import { LIST_VIEWS } from '../listViews';

export function DefaultViewScreen(): ReactElement {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen>
      <ListGroup footer="You can also switch beside the search field in Things.">
        {(['cards', 'compact'] as const).map(listView => (
          <ChoiceRow
            key={listView}
            title={LIST_VIEWS[listView].label}
            subtitle={LIST_VIEWS[listView].description}
            leading={
              <IconTile
                icon={LIST_VIEWS[listView].icon}
                color="blue"
                size={40}
              />
            }
            isSelected={listView === preferences.listView}
            onPress={() => updatePreferences({ listView })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
