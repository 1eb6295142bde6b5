import '@fontsource-variable/inter';
import '@fontsource-variable/roboto';

import { createRoot } from 'react-dom/client';

const MAX_PHONE_WIDTH = 600;

/**
 * A phone-sized window shows the app. A larger one shows the workbench, which
 * loads this same page in a phone-sized iframe, so the app measures a phone's window.
 */
async function mountPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const { mountPage } =
    window.innerWidth <= MAX_PHONE_WIDTH
      ? await import('./phone/mount')
      : await import('./workbench/mount');
  await mountPage(root);
}

void mountPreview();
