import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import { ProgressBar } from '@app/components/ProgressBar';
import { Text } from '@app/components/Text';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useThingUsage } from '@data/hooks/useInventory';
import { SYNC_STATUS_LABELS } from '@data/sync/syncSlice';
import { useSession, useSyncState } from '@data/sync/useSync';
import { formatCount } from '@data/values/formatCount';

function Avatar({ email }: { email: string | undefined }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: colors.accent }]}
    >
      {email ? (
        <Text variant="section" color="onAccent" allowFontScaling={false}>
          {[...email][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account-outline" size={28} color="onAccent" />
      )}
    </View>
  );
}

/** The first group of Settings: the account and its plan. */
export function AccountSettingsGroup(): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { account } = useSession();
  const status = useSyncState(state => state.status);
  const { thingCount, thingLimit } = useThingUsage();
  return (
    <ListGroup>
      <ListGroup.LinkRow
        title="Account & Sync"
        titleWeight="600"
        subtitle={`${account?.email ?? 'Not signed in'} · ${SYNC_STATUS_LABELS[status]}`}
        leading={!isLargeText && <Avatar email={account?.email} />}
        onPress={() => navigation.navigate('Account')}
      />
      <ListGroup.LinkRow
        title={thingLimit === null ? 'Plus plan' : 'Free plan'}
        value={
          thingLimit === null
            ? formatCount(thingCount, 'Thing')
            : `${thingCount} / ${thingLimit} Things`
        }
        onPress={() => navigation.navigate('Plans')}
      >
        {thingLimit !== null && (
          <ProgressBar
            label="Things used"
            value={thingCount}
            max={thingLimit}
            color={thingCount >= thingLimit ? 'warning' : 'accent'}
          />
        )}
      </ListGroup.LinkRow>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 52,
    height: 52,
    marginVertical: SPACING.md,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
