import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { FormGroup } from '@app/components/form/FormGroup';
import { SelectField } from '@app/components/form/SelectField';
import { StepperField } from '@app/components/form/StepperField';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { LABEL_FORMAT_OPTIONS } from '@data/documents/labels/labelFormats';
import { useLabelForm } from '@data/documents/labels/useLabelForm';
import { useCatalog } from '@data/hooks/useInventory';

import { CreatePdfButton } from '../components/CreatePdfButton';
import { PagePreview } from '../components/PagePreview';
import { useCreatePdf } from '../hooks/useCreatePdf';

export function LabelsScreen({
  route,
  navigation,
}: ScreenProps<'Labels'>): ReactElement {
  const { config } = useServices();
  const {
    form,
    scopeOptions,
    things,
    summary,
    paperHint,
    firstSheet,
    buildDocument,
  } = useLabelForm(route.params?.thingIds, config.linkDomain);
  const { control } = form;
  const createPdf = useCreatePdf(async () =>
    (await form.trigger()) ? buildDocument() : null,
  );
  const hasThings = things.length > 0;
  const isInventoryEmpty = useCatalog().thingCount === 0;

  return (
    <ModalScreen
      isForm
      title="Print labels"
      cancelLabel="Close"
      footer={hasThings && <CreatePdfButton action={createPdf} />}
    >
      {!isInventoryEmpty && (
        <FormGroup footer={paperHint}>
          {scopeOptions.length > 0 && (
            <SelectField
              control={control}
              name="scope"
              label="Labels for"
              options={scopeOptions}
            />
          )}
          <SelectField
            control={control}
            name="formatName"
            label="Sheet"
            options={LABEL_FORMAT_OPTIONS}
          />
          <StepperField
            control={control}
            name="startPosition"
            label="Start at label"
          />
        </FormGroup>
      )}
      {hasThings ? (
        <PagePreview document={firstSheet} caption={summary} maxWidth={270} />
      ) : (
        <EmptyState
          icon="qrcode"
          title="Nothing to label"
          message="Add a Thing first. Its label opens it when you scan the code."
          action={{
            label: 'Add Thing',
            onPress: () => navigation.navigate('ThingEditor'),
          }}
        />
      )}
    </ModalScreen>
  );
}
