import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { FormGroup } from '@app/components/form/FormGroup';
import { TextField } from '@app/components/form/TextField';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useToast } from '@app/components/toast/useToast';
import { useThingLimitGuard } from '@app/features/editor/hooks/useThingLimitGuard';
import { useAction } from '@app/hooks/useAction';
import { useDiscardConfirmation } from '@app/hooks/useDiscardConfirmation';
import type { ScreenProps } from '@app/navigation/routes';
import { usePreferences } from '@app/redux/hooks';
import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { useInventory, useThingUsage } from '@data/hooks/useInventory';
import { describeNameList } from '@data/things/thingNotices';
import { useNameListForm } from '@data/things/useNameListForm';
import { formatCount } from '@data/values/formatCount';

export function AddFromListScreen({
  route,
  navigation,
}: ScreenProps<'AddFromList'>): ReactElement {
  const { parentId } = route.params;
  const inventory = useInventory();
  const { currency } = usePreferences();
  const { thingLimit } = useThingUsage();
  const showToast = useToast();
  const { form, nameCount, createItems } = useNameListForm(parentId, currency);
  const { writeWithinLimit } = useThingLimitGuard();
  const { allowRemoval } = useDiscardConfirmation(nameCount > 0);
  const availableCount = useAvailableThingCount();
  const path = inventory.catalog.formatPath(parentId);

  async function addNames(names: string[], addedCount: number): Promise<void> {
    const isWritten = await writeWithinLimit(() =>
      createItems(names, addedCount),
    );
    if (isWritten && addedCount === names.length) {
      showToast({ message: `Added ${formatCount(addedCount, 'Thing')}` });
      allowRemoval();
      navigation.goBack();
    }
  }

  const submitList = useAction(
    (addedCount: number) =>
      form.handleSubmit(({ names }) => addNames(names, addedCount))(),
    'Couldn’t save',
  );
  const addAvailableAction = {
    label: `Add the first ${availableCount}`,
    onPress: () => submitList.runAction(availableCount),
  };

  const limitBanner = form.formState.isSubmitted &&
    nameCount > availableCount && (
      <Banner
        isAlert
        tone="warning"
        icon="lock-outline"
        title={`${formatCount(nameCount, 'name')} not added yet`}
        message={`The Free plan holds up to ${thingLimit} Things.`}
        actions={[
          {
            label: 'See plans',
            onPress: () => submitList.runAction(nameCount),
          },
          ...(availableCount > 0 ? [addAvailableAction] : []),
        ]}
      />
    );

  return (
    <ModalScreen
      footer={limitBanner}
      isForm
      title="Paste a list"
      confirm={{
        label: 'Add',
        onPress: () => submitList.runAction(nameCount),
        isLoading: submitList.isRunning,
      }}
    >
      <FormGroup footer={describeNameList(nameCount, path)}>
        <TextField
          control={form.control}
          name="names"
          label="Names, one a line"
          multiline
          minLineCount={8}
          autoFocus
        />
      </FormGroup>
    </ModalScreen>
  );
}
