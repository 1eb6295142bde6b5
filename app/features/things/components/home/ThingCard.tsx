import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { Touchable } from '@app/components/Touchable';
import type { SelectableProps } from '@app/features/selection/hooks/useSelectableThing';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { MEDIA_COLORS, SPACING } from '@data/design/tokens';
import type { MatchSnippet } from '@data/search/matchSnippet';

import { useThingCaption } from '../../hooks/useThingCaption';
import { CheckMark } from '../CheckMark';
import { QuantityBadge } from '../QuantityBadge';
import { SnippetText } from '../SnippetText';

interface ThingCardProps extends SelectableProps {
  thing: ThingSummary;
  snippet?: MatchSnippet | null;
}

export function ThingCard({
  thing,
  snippet,
  isChecked,
  onPress,
  onLongPress,
}: ThingCardProps): ReactElement {
  const { colors, radii, isLargeText } = useTheme();
  const { subtitle, hasOverdueEntry, accessibilityLabel } =
    useThingCaption(thing);
  const isCheckbox = isChecked !== undefined;
  const lineCount = isLargeText ? 2 : 1;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[
        styles.card,
        {
          backgroundColor: isChecked ? colors.accentSoft : colors.surface,
          borderRadius: radii.card,
        },
      ]}
    >
      <View>
        <ThingPicture
          thing={thing}
          style={isLargeText ? styles.widePicture : styles.picture}
        />
        {hasOverdueEntry && (
          <Badge
            isOnPicture
            label="Overdue"
            tone="danger"
            icon="clock-alert-outline"
            style={styles.overdue}
          />
        )}
        {thing.quantity > 1 && (
          <QuantityBadge
            isOnPicture
            quantity={thing.quantity}
            style={styles.quantity}
          />
        )}
        {isCheckbox && (
          <View
            style={[
              styles.check,
              isChecked && { backgroundColor: colors.surface },
            ]}
          >
            {isChecked ? (
              <CheckMark isChecked />
            ) : (
              <Icon
                name="circle-outline"
                size={24}
                tint={MEDIA_COLORS.foreground}
              />
            )}
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <View style={styles.nameLine}>
          <Text
            variant="cardName"
            numberOfLines={lineCount}
            style={styles.name}
          >
            {thing.name}
          </Text>
          {thing.hasTag && <Icon name="tag-outline" size={16} />}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
          {subtitle}
        </Text>
        {snippet && <SnippetText snippet={snippet} numberOfLines={2} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden', marginBottom: SPACING.md },
  picture: { aspectRatio: 173 / 164 },
  widePicture: { aspectRatio: 4 / 3 },
  overdue: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  quantity: { position: 'absolute', bottom: SPACING.sm, right: SPACING.sm },
  check: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    borderRadius: 12,
    backgroundColor: 'rgba(0, 0, 0, 0.3)',
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: 10 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
});
