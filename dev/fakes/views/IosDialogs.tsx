import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTheme } from '@app/theme/useTheme';

import type { DialogProps } from './DialogProps';

interface DialogButtonProps {
  label: string;
  isDestructive?: boolean;
  isDismissal?: boolean;
  onPress(): void;
}

function DialogButton({
  label,
  isDestructive,
  isDismissal,
  onPress,
}: DialogButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      feedback="highlight"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.separator }]}
    >
      <Text
        variant="navigation"
        align="center"
        weight={isDismissal ? '600' : '400'}
        color={isDestructive ? 'danger' : 'accent'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function ActionButtons({ actions, onClose }: DialogProps): ReactElement[] {
  return actions.map(({ id, ...action }) => (
    <DialogButton key={id} {...action} onPress={() => onClose(id)} />
  ));
}

export function IosAlert(props: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, styles.alert, { backgroundColor: colors.surface }]}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="navigation" align="center">
          {props.title}
        </Text>
        {props.message ? (
          <Text variant="caption" align="center">
            {props.message}
          </Text>
        ) : null}
      </View>
      <ActionButtons {...props} />
      <DialogButton
        isDismissal
        label={props.dismissLabel}
        onPress={() => props.onClose(null)}
      />
    </View>
  );
}

export function IosActionSheet(props: DialogProps): ReactElement {
  const cardStyle = [
    styles.card,
    { backgroundColor: useTheme().colors.surface },
  ];
  return (
    <View style={styles.actionSheet}>
      <View style={cardStyle}>
        <View style={styles.heading}>
          <Text
            role="heading"
            variant="caption"
            weight="600"
            color="textSecondary"
            align="center"
          >
            {props.title}
          </Text>
          {props.message ? (
            <Text variant="caption" color="textSecondary" align="center">
              {props.message}
            </Text>
          ) : null}
        </View>
        <ActionButtons {...props} />
      </View>
      <View style={cardStyle}>
        <DialogButton
          isDismissal
          label={props.dismissLabel}
          onPress={() => props.onClose(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 14, overflow: 'hidden' },
  alert: { width: 270 },
  actionSheet: { position: 'absolute', left: 8, right: 8, bottom: 34, gap: 8 },
  heading: { gap: 4, paddingHorizontal: 16, paddingVertical: 18 },
  button: {
    minHeight: 50,
    justifyContent: 'center',
    padding: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
