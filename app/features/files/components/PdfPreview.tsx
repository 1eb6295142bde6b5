import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { MIME_BY_TYPE } from '@data/records/attachment';

interface PdfPreviewProps {
  uri: string;
  fileName: string;
}

/** A modal's content that shows a local PDF and shares it. */
export function PdfPreview({ uri, fileName }: PdfPreviewProps): ReactElement {
  const { colors } = useTheme();
  const {
    sharing,
    views: { PdfView },
  } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const shareFile = useAction(
    () => sharing.shareFile({ uri, fileName, mime: MIME_BY_TYPE.file }),
    'Couldn’t share the file',
  );

  return (
    <ModalScreen
      title={fileName}
      cancelLabel="Close"
      confirm={{
        label: 'Share',
        onPress: shareFile.runAction,
        isLoading: shareFile.isRunning,
      }}
      isScrollable={hasFailed}
    >
      {hasFailed ? (
        <EmptyState
          icon="file-alert-outline"
          iconColor="gray"
          title="Can’t show this PDF"
          message="It may be damaged or protected by a password. Share it to open it in another app."
        />
      ) : (
        <PdfView
          uri={uri}
          onError={() => setHasFailed(true)}
          style={[styles.pdf, { backgroundColor: colors.fill }]}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
