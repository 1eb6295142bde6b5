import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { Separator } from '@app/components/list/Separator';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { SPACING } from '@data/design/tokens';

import { PreviewPictures } from './PreviewPictures';

const TOGGLE_WIDTH = 48;

interface SpaceRowProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  /** Makes this the larger first row of a group, with thumbnails. */
  contents?: readonly ThingSummary[];
  onPress(): void;
  /** Replaces the chevron with a button that expands and collapses the row. */
  toggle?: { isExpanded: boolean; onPress(): void };
}

export function SpaceRow({
  title,
  subtitle,
  leading,
  contents,
  onPress,
  toggle,
}: SpaceRowProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-label={`${title}, ${subtitle}`}
        onPress={() => onPress()}
        style={[styles.row, contents ? styles.rootRow : styles.nestedRow]}
      >
        {leading}
        <View style={styles.body}>
          <Separator inset={0} />
          <View style={styles.text}>
            <Text
              weight={contents ? '600' : '500'}
              numberOfLines={isLargeText ? 3 : 2}
            >
              {title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {contents && <PreviewPictures things={contents} />}
          <View style={styles.accessory}>
            {!toggle && <Icon name="chevron-right" />}
          </View>
        </View>
      </Touchable>
      {toggle && (
        <Touchable
          aria-label={`${toggle.isExpanded ? 'Collapse' : 'Expand'} ${title}`}
          aria-expanded={toggle.isExpanded}
          onPress={() => toggle.onPress()}
          style={[styles.accessory, styles.toggle]}
        >
          <Icon
            name={toggle.isExpanded ? 'chevron-down' : 'chevron-right'}
            color="accent"
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rootRow: { minHeight: 72, paddingLeft: SPACING.md },
  nestedRow: { minHeight: 56, paddingLeft: SPACING.lg },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
  accessory: {
    width: TOGGLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  toggle: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
