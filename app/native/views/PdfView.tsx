import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@app/services/NativeViews';

const FIT_WIDTH = 0;

export function PdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onError={onError}
      style={style}
    />
  );
}
