import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigationState, useRoute } from '@react-navigation/native';

import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { TABS } from '@app/navigation/tabs';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { useIsNarrow } from '../../hooks/useIsNarrow';

/** A circle on a picture, and the platform's usual back button on a bar. */
export function BackButton({
  isOnPicture,
}: {
  isOnPicture: boolean;
}): ReactElement {
  const { isAndroid } = useTheme();
  const isNarrow = useIsNarrow();
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const previousRouteName = useNavigationState(
    ({ routes }) =>
      routes[routes.findIndex(route => route.key === key) - 1]?.name,
  );
  const previousTab = TABS.find(tab => tab.rootRoute === previousRouteName);

  if (isOnPicture || isAndroid || isNarrow) {
    return (
      <IconButton
        icon={isAndroid ? 'arrow-left' : 'chevron-left'}
        label="Back"
        color={isOnPicture || isAndroid ? 'text' : 'accent'}
        background="surface"
        onPress={() => navigation.goBack()}
      />
    );
  }
  return (
    <Touchable
      aria-label="Back"
      onPress={() => navigation.goBack()}
      style={styles.button}
    >
      <Icon name="chevron-left" size={32} color="accent" />
      <Text variant="navigation" weight="400" color="accent">
        {previousTab?.title ?? 'Back'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    marginLeft: -SPACING.md,
  },
});
