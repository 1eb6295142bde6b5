import type { ReactElement } from 'react';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useController } from 'react-hook-form';

import { ModalScreen } from '@app/components/screen/ModalScreen';
import { PhotoStrip } from '@app/features/photos/components/PhotoStrip';
import type { ThingAutosave } from '@data/autosave/Autosave';
import type { ThingDraft } from '@data/things/thingDraft';

import { useThingEditor } from '../hooks/useThingEditor';
import { DetailsSection } from './DetailsSection';
import { KindField } from './KindField';
import { NameSection } from './NameSection';
import { OverviewSection } from './OverviewSection';
import { PurchaseSection } from './PurchaseSection';
import { ThingLimitBanner } from './ThingLimitBanner';
import { ThingLocationSection } from './ThingLocationSection';

interface ThingFormProps {
  title: string;
  draft: ThingDraft;
  /** The unsaved changes to open with. */
  autosave?: ThingAutosave;
  onSaved(thingId: string): void;
}

export function ThingForm({
  title,
  draft,
  autosave,
  onSaved,
}: ThingFormProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const {
    thingId,
    form: { control },
    attachments,
    limitError,
    saveForm,
  } = useThingEditor({
    draft,
    autosave,
    onSaved,
    onRefused: () => scrollView.current?.scrollTo({ y: 0 }),
  });
  const coverField = useController({ control, name: 'coverPhotoId' }).field;

  return (
    <ModalScreen
      isForm
      title={title}
      scrollRef={scrollView}
      confirm={{
        label: 'Save',
        onPress: saveForm.runAction,
        isLoading: saveForm.isRunning,
        isDisabled: attachments.pendingCount > 0,
      }}
    >
      {limitError && (
        <ThingLimitBanner error={limitError} onRetry={saveForm.runAction} />
      )}
      <PhotoStrip
        attachments={attachments}
        otherPhotoCount={draft.stored?.entryPhotoCount ?? 0}
        coverPhotoId={coverField.value}
        onChooseCover={coverField.onChange}
      />
      <NameSection control={control} autoFocus={!draft.stored && !autosave} />
      <KindField control={control} />
      <OverviewSection control={control} thingId={thingId} />
      <ThingLocationSection control={control} />
      <PurchaseSection control={control} />
      <DetailsSection control={control} />
    </ModalScreen>
  );
}
