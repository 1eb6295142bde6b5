import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';

import { LABEL_FORMAT_OPTIONS } from '@data/documents/labels/labelFormats';
import { useLabelForm } from '@data/documents/labels/useLabelForm';
import { Dialog } from '@web/components/dialog/Dialog';
import { InputField } from '@web/components/form/InputField';
import { SelectField } from '@web/components/form/SelectField';

import { LINK_DOMAIN } from '../linkDomain';
import { printDocument } from '../printDocument';
import styles from './Documents.module.css';
import { PagePreview } from './PagePreview';

/** Without `thingIds`, the dialog offers a choice of Things. */
export function LabelsDialog({
  thingIds,
}: {
  thingIds?: string[];
}): ReactElement {
  const {
    form,
    scopeOptions,
    things,
    summary,
    paperHint,
    firstSheet,
    buildDocument,
  } = useLabelForm(thingIds, LINK_DOMAIN);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => printDocument(buildDocument()),
  });
  const hasThings = things.length > 0;

  return (
    <FormProvider {...form}>
      <Dialog
        title="Print labels"
        size="medium"
        cancelLabel="Done"
        error={error}
        confirm={{
          label: 'Print',
          onPress: form.handleSubmit(() => mutate()),
          isPending,
          isDisabled: !hasThings,
        }}
      >
        <div className={styles.layout}>
          <div className={styles.options}>
            {scopeOptions.length > 0 && (
              <SelectField
                name="scope"
                label="Labels for"
                options={scopeOptions}
              />
            )}
            <SelectField
              name="formatName"
              label="Sheet"
              description={paperHint}
              options={LABEL_FORMAT_OPTIONS}
            />
            <InputField
              type="number"
              name="startPosition"
              label="Start at label"
            />
          </div>
          <PagePreview
            document={firstSheet}
            caption={
              hasThings ? summary : 'Nothing to label. Add a Thing first.'
            }
          />
        </div>
      </Dialog>
    </FormProvider>
  );
}
