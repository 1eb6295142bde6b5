import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { LoadingState } from '@app/components/LoadingState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import type { ScreenProps } from '@app/navigation/routes';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';

import { PdfPreview } from '../components/PdfPreview';

export function PdfViewerScreen({
  route,
}: ScreenProps<'PdfViewer'>): ReactElement {
  const { file } = route.params;
  const { uri, status, retryDownload } = useAttachmentUri(file, 'original');

  if (uri) {
    return <PdfPreview uri={uri} fileName={file.fileName} />;
  }
  return (
    <ModalScreen title={file.fileName} cancelLabel="Close">
      {status === 'downloading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          iconColor="gray"
          title="Not on this device"
          message="Holdall downloads this file when you’re online and signed in, once the device that added it has synced."
          action={{ label: 'Try again', onPress: retryDownload }}
        />
      )}
    </ModalScreen>
  );
}
