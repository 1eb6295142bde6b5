import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';

/** A row that opens another screen. */
export function LinkRow({ trailing, ...props }: ListRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={
        <>
          {trailing}
          <View style={styles.chevron}>
            <Icon name="chevron-right" />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -2, marginRight: -6 },
});
