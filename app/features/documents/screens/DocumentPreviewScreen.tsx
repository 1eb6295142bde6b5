import type { ReactElement } from 'react';

import { PdfPreview } from '@app/features/files/components/PdfPreview';
import type { ScreenProps } from '@app/navigation/routes';

export function DocumentPreviewScreen({
  route,
}: ScreenProps<'DocumentPreview'>): ReactElement {
  return <PdfPreview {...route.params} />;
}
