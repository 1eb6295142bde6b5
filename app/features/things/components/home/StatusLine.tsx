import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { SyncStatusLabel } from '@app/features/account/components/SyncStatusLabel';
import { useThingUsage } from '@data/hooks/useInventory';

/** The sync status, and the plan usage on a plan with a limit. */
export function StatusLine(): ReactElement {
  const { thingCount, thingLimit } = useThingUsage();
  return (
    <View style={styles.line}>
      <SyncStatusLabel variant="subtitle" />
      {thingLimit !== null && (
        <>
          <Text aria-hidden variant="subtitle" color="textSecondary">
            ·
          </Text>
          <Text
            aria-label={`${thingCount} of ${thingLimit} Things used`}
            variant="subtitle"
            color={thingCount < thingLimit ? 'textSecondary' : 'warning'}
          >
            {thingCount} / {thingLimit}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
