import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { FormGroup } from '@app/components/form/FormGroup';
import { SelectField } from '@app/components/form/SelectField';
import { LoadingState } from '@app/components/LoadingState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useDiscardConfirmation } from '@app/hooks/useDiscardConfirmation';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { describeUnavailablePhotos } from '@data/documents/report/describeReport';
import { useReportForm } from '@data/documents/report/useReportForm';

import { CoverFields } from '../components/CoverFields';
import { CreatePdfButton } from '../components/CreatePdfButton';
import { EvidenceGroup } from '../components/EvidenceGroup';
import { ReportProgress } from '../components/ReportProgress';
import { ReportTotals } from '../components/ReportTotals';
import { useCreatePdf } from '../hooks/useCreatePdf';

export function InsuranceReportScreen({
  route,
  navigation,
}: ScreenProps<'InsuranceReport'>): ReactElement {
  const { dialogs } = useServices();
  const {
    form: { control },
    scopeOptions,
    scope,
    report,
    progress,
    buildDocument,
  } = useReportForm(route.params ?? {});
  const hasItems = Boolean(report.data?.items.length);
  const coverTexts = useWatch({ control, name: ['ownerName', 'reference'] });
  const [hasBuiltReport, setHasBuiltReport] = useState(false);
  useDiscardConfirmation(coverTexts.some(Boolean) && !hasBuiltReport);

  async function confirmWithoutPhotos(count: number): Promise<boolean> {
    const choice = await dialogs.showAlert({
      title: describeUnavailablePhotos(count),
      message:
        'Photos from your other devices download when you’re online and signed in.',
      actions: [{ id: 'continue', label: 'Continue without' }],
    });
    return choice === 'continue';
  }

  const createPdf = useCreatePdf(async () => {
    const result = await buildDocument();
    setHasBuiltReport(result !== null);
    const count = result?.unavailablePhotoCount ?? 0;
    return result && (count === 0 || (await confirmWithoutPhotos(count)))
      ? result.document
      : null;
  });

  const footer = createPdf.isRunning ? (
    <ReportProgress progress={progress} />
  ) : (
    <CreatePdfButton action={createPdf} />
  );

  return (
    <ModalScreen
      isForm
      title="Insurance report"
      cancelLabel="Close"
      footer={hasItems && footer}
    >
      {scopeOptions.length > 1 && (
        <FormGroup>
          <SelectField
            control={control}
            name="scope"
            label="Report on"
            options={scopeOptions}
          />
        </FormGroup>
      )}
      {report.isPending && <LoadingState />}
      {report.error && (
        <ErrorState error={report.error} onRetry={report.refetch} />
      )}
      {report.data && !hasItems && (
        <EmptyState
          icon="shield-home-outline"
          title="Nothing to report"
          message="Add Things with their photos and values, then make the report."
          action={{
            label: 'Add Thing',
            onPress: () => navigation.navigate('ThingEditor'),
          }}
        />
      )}
      {report.data && hasItems && (
        <>
          <ReportTotals report={report.data} />
          <EvidenceGroup report={report.data} scope={scope} />
          <CoverFields control={control} />
        </>
      )}
    </ModalScreen>
  );
}
