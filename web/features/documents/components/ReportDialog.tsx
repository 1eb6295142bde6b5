import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';

import { PAPER_OPTIONS } from '@data/documents/paper';
import { describeUnavailablePhotos } from '@data/documents/report/describeReport';
import { useReportForm } from '@data/documents/report/useReportForm';
import type { DocumentScope } from '@data/documents/scope';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';
import { Dialog } from '@web/components/dialog/Dialog';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { FieldRow } from '@web/components/form/Field';
import { SelectField } from '@web/components/form/SelectField';
import { TextField } from '@web/components/form/TextField';
import { LoadingState } from '@web/components/LoadingState';
import { Meter } from '@web/components/Meter';
import { FirstSyncGate } from '@web/features/account/components/FirstSyncGate';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';

import { printDocument } from '../printDocument';
import { ReportSummary } from './ReportSummary';

export function ReportDialog(initialScope: DocumentScope): ReactElement {
  const openDialog = useOpenDialog();
  const { form, scopeOptions, report, progress, buildDocument } =
    useReportForm(initialScope);
  const isLoaded = useIsInventoryLoaded();
  const hasItems = Boolean(report.data?.items.length);

  async function printReport(): Promise<void> {
    const result = await buildDocument();
    if (result?.unavailablePhotoCount) {
      openDialog(
        <ConfirmDialog
          title={describeUnavailablePhotos(result.unavailablePhotoCount)}
          message="You may be offline, or your phone hasn’t uploaded every photo yet."
          confirmLabel="Continue without"
          onConfirm={() => printDocument(result.document)}
        />,
      );
    } else if (result) {
      await printDocument(result.document);
    }
  }
  const { mutate, isPending, error } = useMutation({ mutationFn: printReport });

  return (
    <FormProvider {...form}>
      <Dialog
        title="Insurance report"
        size="medium"
        cancelLabel="Done"
        error={error ?? report.error}
        confirm={{
          label: 'Print or save PDF',
          onPress: () => mutate(),
          isPending,
          isDisabled: !isLoaded || !hasItems,
        }}
      >
        <FirstSyncGate>
          {progress !== null && (
            <Meter label="Adding photos…" value={progress} maxValue={1} />
          )}
          {scopeOptions.length > 1 && (
            <SelectField
              name="scope"
              label="Report on"
              options={scopeOptions}
            />
          )}
          {report.isPending && <LoadingState message="Reading your Things" />}
          {report.data && !hasItems && (
            <p>
              Nothing to report. Add Things with their photos and values first.
            </p>
          )}
          {report.data && hasItems && (
            <>
              <ReportSummary report={report.data} />
              <FieldRow>
                <TextField
                  name="ownerName"
                  label="Policyholder"
                  placeholder="Optional"
                  autoComplete="name"
                />
                <TextField
                  name="reference"
                  label="Policy or claim number"
                  placeholder="Optional"
                />
                <SelectField
                  name="paper"
                  label="Paper"
                  options={PAPER_OPTIONS}
                />
              </FieldRow>
            </>
          )}
        </FirstSyncGate>
      </Dialog>
    </FormProvider>
  );
}
