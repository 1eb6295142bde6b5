import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Icon } from '@app/components/Icon';
import { Separator } from '@app/components/list/Separator';
import { Text } from '@app/components/Text';
import { ThingPicture } from '@app/components/ThingPicture';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';
import type { MatchSnippet } from '@data/search/matchSnippet';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { useThingCaption } from '../hooks/useThingCaption';
import { CheckMark } from './CheckMark';
import { QuantityBadge } from './QuantityBadge';
import { SnippetText } from './SnippetText';

export interface ThingRowProps {
  thing: ThingSummary;
  /** Defaults to the Thing's path. */
  subtitle?: string;
  snippet?: MatchSnippet | null;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  /** Replaces the badge and the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

/** A row for a ListGroup or a ListCell. */
export function ThingRow({
  thing,
  subtitle: customSubtitle,
  snippet,
  isChecked,
  trailing,
  onPress,
  onLongPress,
}: ThingRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const { subtitle, hasOverdueEntry, accessibilityLabel } = useThingCaption(
    thing,
    customSubtitle,
  );
  const isNarrow = useIsNarrow();
  const isCheckbox = isChecked !== undefined;
  // Large text leaves room for either the picture or a trailing control.
  const hasPicture = !isLargeText || !(isCheckbox || trailing);
  const lineCount = isLargeText ? 2 : 1;
  const badge = hasOverdueEntry ? (
    <Badge label="Overdue" tone="danger" />
  ) : (
    thing.quantity > 1 && <QuantityBadge quantity={thing.quantity} />
  );

  const content = (
    <>
      {hasPicture && <ThingPicture thing={thing} size={48} />}
      <View style={styles.body}>
        <Separator inset={0} />
        <View style={styles.text}>
          <View style={styles.nameLine}>
            <Text weight="500" numberOfLines={lineCount} style={styles.name}>
              {thing.name}
            </Text>
            {thing.hasTag && <Icon name="tag-outline" size={16} />}
          </View>
          {subtitle !== '' && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={lineCount}
            >
              {subtitle}
            </Text>
          )}
          {snippet && (
            <SnippetText snippet={snippet} numberOfLines={lineCount} />
          )}
          {isNarrow && badge && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {trailing ?? (
          <>
            {!isNarrow && badge}
            {isCheckbox && <CheckMark isChecked={isChecked} />}
            {!isCheckbox && !isLargeText && onPress && (
              <Icon name="chevron-right" />
            )}
          </>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      feedback="highlight"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingLeft: SPACING.md,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  badgeLine: { flexDirection: 'row', marginTop: SPACING.xs },
});
