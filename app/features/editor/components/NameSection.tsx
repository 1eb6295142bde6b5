import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController, useWatch } from 'react-hook-form';

import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { Icon } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { Separator } from '@app/components/list/Separator';
import { Touchable } from '@app/components/Touchable';
import { useOpenForResult } from '@app/navigation/results';
import { useTheme } from '@app/theme/useTheme';
import { getThingAppearance } from '@data/design/thingIcons';
import { SPACING } from '@data/design/tokens';

import type { SectionProps } from '../SectionProps';
import { ColorPicker } from './ColorPicker';

export function NameSection({
  control,
  autoFocus,
}: SectionProps & { autoFocus: boolean }): ReactElement {
  const { colors, isAndroid } = useTheme();
  const openForResult = useOpenForResult();
  const kind = useWatch({ control, name: 'kind' });
  const iconField = useController({ control, name: 'icon' }).field;
  const colorField = useController({ control, name: 'color' }).field;
  const appearance = getThingAppearance({
    kind,
    icon: iconField.value,
    color: colorField.value,
  });

  async function chooseIcon(): Promise<void> {
    const icon = await openForResult('IconPicker', appearance);
    if (icon) {
      iconField.onChange(icon);
    }
  }

  const iconButton = (
    <Touchable
      aria-label="Choose icon"
      onPress={chooseIcon}
      style={[
        styles.iconButton,
        isAndroid ? styles.androidIconButton : styles.iosIconButton,
      ]}
    >
      <IconTile {...appearance} size={isAndroid ? 56 : 48} glyphSize={28} />
      <View
        style={[
          styles.pencil,
          { backgroundColor: colors.surface, borderColor: colors.separator },
        ]}
      >
        <Icon name="pencil" size={12} />
      </View>
    </Touchable>
  );

  return (
    <FormGroup>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What is it?"
        isProminent
        autoFocus={autoFocus}
        enterKeyHint="done"
        leading={iconButton}
      />
      <View style={isAndroid && styles.androidColors}>
        {!isAndroid && <Separator />}
        <ColorPicker value={appearance.color} onChange={colorField.onChange} />
      </View>
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  iconButton: { marginRight: SPACING.md },
  androidIconButton: { marginTop: 6 },
  iosIconButton: { marginVertical: 10, marginLeft: -SPACING.xs },
  pencil: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1,
  },
  androidColors: { marginHorizontal: -10, marginVertical: -SPACING.xs },
});
