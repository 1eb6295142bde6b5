import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { IconButton } from '@app/components/IconButton';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { ThingLimitBanner } from '@app/features/editor/components/ThingLimitBanner';
import { Viewfinder } from '@app/features/photos/components/Viewfinder';
import { useKeyboardInset } from '@app/hooks/useKeyboardInset';
import type { ScreenProps } from '@app/navigation/routes';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';

import { AddedList } from '../components/AddedList';
import { PendingPhotos } from '../components/PendingPhotos';
import { useRapidAdd } from '../hooks/useRapidAdd';

export function RapidAddScreen({
  route,
  navigation,
}: ScreenProps<'RapidAdd'>): ReactElement {
  const { parentId } = route.params;
  const { radii, isAndroid, isLargeText } = useTheme();
  const catalog = useCatalog();
  const isKeyboardOpen = useKeyboardInset() > 0;
  const { control, attachments, addedIds, limitError, addPhoto, addThing } =
    useRapidAdd(parentId);
  const parent = parentId === null ? undefined : catalog.getThing(parentId);

  const footer = (
    <>
      {limitError && (
        <ThingLimitBanner error={limitError} onRetry={addThing.runAction} />
      )}
      {attachments.errorMessage && (
        <Banner
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={attachments.errorMessage}
        />
      )}
      <View style={styles.row}>
        <FormGroup style={styles.fill}>
          <TextField
            control={control}
            name="name"
            label="Name"
            placeholder="What is it?"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => addThing.runAction()}
          />
        </FormGroup>
        {isLargeText ? (
          <IconButton
            icon="arrow-right"
            label="Next"
            color="onAccent"
            background="accent"
            onPress={addThing.runAction}
            style={styles.nextIcon}
          />
        ) : (
          <Button
            label="Next"
            onPress={addThing.runAction}
            style={[styles.next, isAndroid && styles.androidNext]}
          />
        )}
      </View>
      <AddedList thingIds={addedIds} />
    </>
  );

  return (
    <ModalScreen
      isForm
      isScrollable={false}
      title={parent ? `Add to ${parent.name}` : 'Rapid add'}
      cancelLabel="Close"
      footer={footer}
      contentStyle={styles.content}
    >
      {!isKeyboardOpen && (
        <View style={styles.row}>
          <Button
            label="Paste a list"
            icon="playlist-plus"
            variant="tonal"
            size="medium"
            onPress={() => navigation.navigate('AddFromList', { parentId })}
            style={styles.fill}
          />
          <Button
            label="Full form"
            icon="pencil-outline"
            variant="tonal"
            size="medium"
            onPress={() => navigation.replace('ThingEditor', { parentId })}
            style={styles.fill}
          />
        </View>
      )}
      <Viewfinder
        onCapture={addPhoto}
        thumbnail={<PendingPhotos attachments={attachments} />}
        style={{ borderRadius: radii.sheet }}
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  next: { alignSelf: 'flex-start', minHeight: 60 },
  nextIcon: { alignSelf: 'center' },
  androidNext: { minHeight: 56, marginTop: 6 },
});
