import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { RemindersRow } from '@app/features/reminders/components/RemindersRow';
import { useOpenForResult } from '@app/navigation/results';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { usePreferences, useUpdatePreferences } from '@app/redux/hooks';

import { LIST_VIEWS } from '../listViews';

export function PreferencesGroup(): ReactElement {
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  const { listView, currency } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  async function chooseCurrency(): Promise<void> {
    const code = await openForResult('CurrencyPicker', { currency });
    if (code) {
      updatePreferences({ currency: code });
    }
  }

  return (
    <ListGroup header="Preferences">
      <ListGroup.LinkRow
        title="Default view"
        value={LIST_VIEWS[listView].label}
        leading={
          <IconTile icon={LIST_VIEWS[listView].icon} color="blue" size={32} />
        }
        onPress={() => navigation.navigate('DefaultView')}
      />
      <ListGroup.LinkRow
        title="Currency"
        value={currency}
        leading={<IconTile icon="currency-usd" color="green" size={32} />}
        onPress={chooseCurrency}
      />
      <RemindersRow />
    </ListGroup>
  );
}
