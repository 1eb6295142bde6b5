import type { ReactElement } from 'react';
import { mdiDownload, mdiFilePdfBox, mdiOpenInNew } from '@mdi/js';

import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { Attachment } from '@data/records/attachment';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import { EmptyState } from '@web/components/EmptyState';
import { saveFile } from '@web/files/saveFile';

import { AttachmentPlaceholder } from './AttachmentPlaceholder';
import styles from './Viewer.module.css';

/** Shows a PDF in the browser's own viewer. Chrome on Android has none. */
export function PdfDialog({ file }: { file: Attachment }): ReactElement {
  const download = useAttachmentUri(file, 'original');
  const { uri } = download;
  const hasViewer = navigator.pdfViewerEnabled;

  return (
    <Dialog
      title={file.fileName}
      size={hasViewer ? 'viewer' : 'small'}
      cancelLabel={null}
      actions={
        uri && (
          <>
            {hasViewer && (
              <Button icon={mdiOpenInNew} onPress={() => window.open(uri)}>
                Open in a new tab
              </Button>
            )}
            <Button
              variant={hasViewer ? 'neutral' : 'primary'}
              icon={mdiDownload}
              onPress={() => saveFile(uri, file.fileName)}
            >
              Download
            </Button>
          </>
        )
      }
    >
      <div className={hasViewer ? styles.frame : undefined}>
        {!uri && <AttachmentPlaceholder noun="PDF" download={download} />}
        {uri && hasViewer && (
          <object
            type="application/pdf"
            title={file.fileName}
            data={`${uri}#navpanes=0&view=FitH`}
          />
        )}
        {uri && !hasViewer && (
          <EmptyState
            icon={mdiFilePdfBox}
            title="This browser doesn’t show PDFs"
            message="Download the file to open it in another app."
          />
        )}
      </div>
    </Dialog>
  );
}
