import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@app/components/Button';
import { Logomark } from '@app/components/Logomark';
import { StatusBar } from '@app/components/StatusBar';
import { Text } from '@app/components/Text';
import { useFinishOnboarding } from '@app/navigation/useFinishOnboarding';
import { useTheme } from '@app/theme/useTheme';
import { BRAND_COLORS, SPACING } from '@data/design/tokens';

import { OnboardingPager } from '../components/OnboardingPager';

const WORDMARK_HEIGHT = 56;
/** Below the illustration: the height that stays, and the height that scales with text. */
const LOWER_FIXED_HEIGHT = 132;
const LOWER_TEXT_HEIGHT = 190;
const MIN_ILLUSTRATION_HEIGHT = 160;

export function OnboardingScreen(): ReactElement {
  const { colors, fontScale, isLargeText } = useTheme();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const finishOnboarding = useFinishOnboarding();
  const freeHeight =
    height -
    insets.top -
    insets.bottom -
    WORDMARK_HEIGHT -
    LOWER_FIXED_HEIGHT -
    LOWER_TEXT_HEIGHT * Math.max(fontScale, 1);
  const illustrationHeight = Math.max(MIN_ILLUSTRATION_HEIGHT, freeHeight);
  // Pinned buttons would leave no room for large text, so they scroll with it.
  const isOverflowing = isLargeText && freeHeight < MIN_ILLUSTRATION_HEIGHT;
  const buttons = (
    <View
      style={[
        styles.buttons,
        {
          backgroundColor: colors.background,
          paddingBottom: insets.bottom + SPACING.sm,
        },
      ]}
    >
      <Button
        label="Start without account"
        onPress={() => finishOnboarding({ opensSignIn: false })}
      />
      <Button
        label="Sign in"
        variant="text"
        onPress={() => finishOnboarding({ opensSignIn: true })}
      />
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        bounces={false}
        style={{ backgroundColor: colors.background }}
      >
        <View
          style={[
            styles.backdrop,
            { height: WORDMARK_HEIGHT + illustrationHeight },
          ]}
        />
        <View style={styles.wordmark}>
          <Logomark size={36} variant="onBrand" />
          <Text variant="section" allowFontScaling={false} style={styles.name}>
            Holdall
          </Text>
        </View>
        <OnboardingPager
          width={width}
          illustrationHeight={illustrationHeight}
        />
        {isOverflowing && buttons}
      </ScrollView>
      {!isOverflowing && buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BRAND_COLORS.green },

  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: BRAND_COLORS.green,
  },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: WORDMARK_HEIGHT,
    paddingTop: SPACING.sm,
  },
  name: { color: BRAND_COLORS.cream },
  buttons: {
    paddingTop: SPACING.sm,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
  },
});
