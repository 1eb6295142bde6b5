import { type ReactElement, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { SegmentedControl } from '@app/components/SegmentedControl';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { useContentsSheet } from '@data/documents/labels/useContentsSheet';
import {
  getDefaultPaper,
  PAPER_OPTIONS,
  type PaperName,
} from '@data/documents/paper';
import { formatCount } from '@data/values/formatCount';

import { CreatePdfButton } from '../components/CreatePdfButton';
import { PagePreview } from '../components/PagePreview';
import { useCreatePdf } from '../hooks/useCreatePdf';

export function ContentsSheetScreen({
  route,
}: ScreenProps<'ContentsSheet'>): ReactElement {
  const { config, locale } = useServices();
  const [paper, setPaper] = useState(getDefaultPaper(locale));
  const document = useContentsSheet(
    route.params.thingId,
    paper,
    config.linkDomain,
  );
  const createPdf = useCreatePdf(async () => document);

  return (
    <ModalScreen
      title="Contents sheet"
      cancelLabel="Close"
      footer={document && <CreatePdfButton action={createPdf} />}
    >
      {document ? (
        <>
          <SegmentedControl<PaperName>
            label="Paper"
            segments={PAPER_OPTIONS}
            value={paper}
            onChange={setPaper}
          />
          <PagePreview
            document={document}
            maxWidth={366}
            caption={formatCount(document.pages.length, 'page')}
          />
        </>
      ) : (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="This Thing was deleted"
        />
      )}
    </ModalScreen>
  );
}
