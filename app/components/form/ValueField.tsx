import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { ListRow } from '../list/ListRow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ValueFieldProps {
  label: string;
  valueText: string;
  /** On Android, an empty field shows its label in place of `valueText`. */
  isEmpty?: boolean;
  /** Omit it when the field is a menu's anchor. */
  onPress?(): void;
  icons?: { ios?: IconName; android?: IconName };
  /** A separate control at the end of the field, in place of the icon. */
  accessory?: ReactNode;
  hasError?: boolean;
}

/** The look of a field whose value is chosen, not typed. */
export function ValueField({
  label,
  valueText,
  isEmpty = false,
  onPress,
  icons,
  accessory,
  hasError = false,
}: ValueFieldProps): ReactElement {
  const { colors, radii, platform, isAndroid, isLargeText, typography } =
    useTheme();
  const iconName = accessory ? undefined : icons?.[platform];
  const icon = iconName && (
    <View style={styles.icon}>
      <Icon name={iconName} />
    </View>
  );

  if (!isAndroid) {
    return (
      <View>
        <ListRow
          {...(isLargeText
            ? { overline: label, title: valueText }
            : { title: label, value: valueText })}
          titleColor={hasError ? 'danger' : 'text'}
          onPress={onPress}
          trailing={accessory ? <View style={styles.accessorySpace} /> : icon}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    );
  }

  const outline = (
    <View
      style={[
        styles.outline,
        {
          borderRadius: radii.field,
          borderColor: hasError ? colors.danger : colors.outline,
        },
      ]}
    >
      {!isEmpty && (
        <View style={styles.notch}>
          <Text
            variant="badge"
            weight="400"
            color={hasError ? 'danger' : 'textSecondary'}
            numberOfLines={1}
            style={[styles.label, { backgroundColor: colors.surface }]}
          >
            {label}
          </Text>
        </View>
      )}
      <Text
        color={isEmpty ? 'textSecondary' : 'text'}
        style={[
          styles.value,
          { paddingVertical: typography.badge.lineHeight / 2 },
        ]}
      >
        {isEmpty ? label : valueText}
      </Text>
      {accessory ? <View style={styles.accessorySpace} /> : icon}
    </View>
  );
  return (
    <View style={styles.outlinedField}>
      {onPress ? (
        <Touchable
          feedback="highlight"
          aria-label={`${label}, ${valueText}`}
          onPress={() => onPress()}
        >
          {outline}
        </Touchable>
      ) : (
        outline
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { marginRight: -6 },
  accessory: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: 0,
    justifyContent: 'center',
  },
  accessorySpace: { width: 22 },
  outlinedField: { marginTop: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 15,
    borderWidth: 1,
  },
  notch: {
    position: 'absolute',
    top: 0,
    left: 11,
    right: 11,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { paddingHorizontal: SPACING.xs },
  value: { flex: 1 },
});
