import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListRow } from '@app/components/list/ListRow';
import { SearchableList } from '@app/components/list/SearchableList';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useReturnResult } from '@app/navigation/results';
import type { ScreenProps } from '@app/navigation/routes';
import { usePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { includesText } from '@data/search/normalizeText';
import { CURRENCIES, type Currency } from '@data/values/currencies';

const CHECK_SIZE = 24;
const COMMON_CODES = ['USD', 'EUR', 'GBP'];

/** Returns the currencies that match `query`: those of `leadingCodes` first, then by code. */
function searchCurrencies(query: string, leadingCodes: string[]): Currency[] {
  const matches = CURRENCIES.filter(({ code, name }) =>
    includesText(`${code} ${name}`, query),
  );
  const leadingMatches = leadingCodes.flatMap(
    code => matches.find(match => match.code === code) ?? [],
  );
  return [...new Set([...leadingMatches, ...matches])];
}

export function CurrencyPickerScreen({
  route,
}: ScreenProps<'CurrencyPicker'>): ReactElement {
  const returnResult = useReturnResult<'CurrencyPicker'>();
  const { regionCurrency } = useServices();
  const preferredCode = usePreferences().currency;
  const [query, setQuery] = useState('');
  const selectedCode = route.params.currency;
  return (
    <ModalScreen title="Currency" isScrollable={false}>
      <SearchableList
        placeholder="Search currencies"
        query={query}
        onQueryChange={setQuery}
        items={searchCurrencies(query, [
          selectedCode,
          preferredCode,
          regionCurrency,
          ...COMMON_CODES,
        ])}
        getKey={currency => currency.code}
        renderRow={({ code, name }) => (
          <ListRow
            title={name}
            value={code}
            role="radio"
            aria-checked={code === selectedCode}
            trailing={
              <View style={styles.check}>
                {code === selectedCode && (
                  <Icon name="check-circle" size={CHECK_SIZE} color="accent" />
                )}
              </View>
            }
            onPress={() => returnResult(code)}
          />
        )}
      />
    </ModalScreen>
  );
}

// Every row reserves the width, so that the codes line up.
const styles = StyleSheet.create({ check: { width: CHECK_SIZE } });
