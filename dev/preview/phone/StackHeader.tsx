import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

interface StackHeaderProps {
  options: NativeStackNavigationOptions;
  /** The previous screen's title, or undefined when there is no back button. */
  backTitle: string | undefined;
  topInset: number;
  height: number;
  onBack(): void;
}

/** iOS shortens a longer back title to "Back". */
const MAX_BACK_TITLE_LENGTH = 11;

function BackButton({
  title,
  onPress,
}: {
  title: string;
  onPress(): void;
}): ReactElement {
  const { isAndroid, isLargeText } = useTheme();
  if (isAndroid) {
    return (
      <IconButton
        icon="arrow-left"
        label="Back"
        onPress={onPress}
        style={styles.androidBack}
      />
    );
  }
  return (
    <Touchable aria-label="Back" onPress={onPress} style={styles.iosBack}>
      <Icon name="chevron-left" size={32} color="accent" />
      {!isLargeText && (
        <Text variant="navigation" weight="400" color="accent">
          {title && title.length <= MAX_BACK_TITLE_LENGTH ? title : 'Back'}
        </Text>
      )}
    </Touchable>
  );
}

/** Draws native-stack's header options as UIKit or Material would. */
export function StackHeader({
  options,
  backTitle,
  topInset,
  height,
  onBack,
}: StackHeaderProps): ReactElement {
  const { colors, isAndroid } = useTheme();
  const {
    headerLeft,
    headerRight,
    headerTitle,
    headerTransparent,
    title = '',
  } = options;
  const itemProps = {
    tintColor: options.headerTintColor,
    canGoBack: backTitle !== undefined,
  };
  const hasBackButton =
    backTitle !== undefined && (options.headerBackVisible ?? !headerLeft);
  const sideStyle = [styles.side, !isAndroid && styles.iosSide];
  return (
    <View
      style={[
        styles.header,
        { height, paddingTop: topInset, borderColor: colors.separator },
        headerTransparent
          ? styles.floating
          : { backgroundColor: colors.background },
        options.headerShadowVisible && styles.shadow,
        options.headerStyle,
      ]}
    >
      <View style={sideStyle}>
        {hasBackButton && (
          <BackButton
            title={options.headerBackTitle ?? backTitle}
            onPress={onBack}
          />
        )}
        {headerLeft?.(itemProps)}
      </View>
      <View style={isAndroid ? styles.androidTitle : styles.iosTitle}>
        {typeof headerTitle === 'function' ? (
          headerTitle({ children: title, ...itemProps })
        ) : (
          <Text
            role="heading"
            variant="navigation"
            numberOfLines={1}
            style={[styles.titleText, options.headerTitleStyle]}
          >
            {headerTitle ?? title}
          </Text>
        )}
      </View>
      <View style={[sideStyle, styles.right]}>{headerRight?.(itemProps)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 16,
  },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  shadow: { borderBottomWidth: StyleSheet.hairlineWidth },
  side: { flexDirection: 'row', alignItems: 'center' },
  iosSide: { flexGrow: 1, flexBasis: 0, minWidth: 'auto' },
  right: { justifyContent: 'flex-end' },
  titleText: { lineHeight: 30 },
  iosTitle: { flexShrink: 1 },
  androidTitle: { flex: 1 },
  iosBack: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    minWidth: 44,
    marginLeft: -14,
  },
  androidBack: { marginLeft: -12, marginRight: 4 },
});
