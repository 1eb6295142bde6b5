import type { NavigationContainerRef } from '@react-navigation/native';

import type { Routes } from '@app/navigation/routes';
import type { Fakes } from '@dev/fakes/createFakes';

/** What the phone page exposes to the panel and to end-to-end tests. */
export interface PreviewControls extends Fakes {
  navigation: NavigationContainerRef<Routes>;
  disk: { isFull: boolean };
  pressBackButton(): void;
  /** Changes the text size without a reload, as the system settings do. */
  setFontScale(fontScale: number): void;
  /** Deletes the database, the files and the preferences. Reload afterwards. */
  eraseDevice(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
