import { accountFeature } from '@app/features/account/feature';
import { autosaveFeature } from '@app/features/autosave/feature';
import { checkContentsFeature } from '@app/features/checkContents/feature';
import { documentsFeature } from '@app/features/documents/feature';
import { editorFeature } from '@app/features/editor/feature';
import { filesFeature } from '@app/features/files/feature';
import { maintenanceFeature } from '@app/features/maintenance/feature';
import { onboardingFeature } from '@app/features/onboarding/feature';
import { photosFeature } from '@app/features/photos/feature';
import { plansFeature } from '@app/features/plans/feature';
import { rapidAddFeature } from '@app/features/rapidAdd/feature';
import { remindersFeature } from '@app/features/reminders/feature';
import { settingsFeature } from '@app/features/settings/feature';
import { spacesFeature } from '@app/features/spaces/feature';
import { tagsFeature } from '@app/features/tags/feature';
import { thingsFeature } from '@app/features/things/feature';
import { transferFeature } from '@app/features/transfer/feature';

import type { Feature } from './Feature';

export const FEATURES: Feature[] = [
  accountFeature,
  autosaveFeature,
  checkContentsFeature,
  documentsFeature,
  editorFeature,
  filesFeature,
  maintenanceFeature,
  onboardingFeature,
  photosFeature,
  plansFeature,
  rapidAddFeature,
  remindersFeature,
  settingsFeature,
  spacesFeature,
  tagsFeature,
  thingsFeature,
  transferFeature,
];

export const SCREENS = FEATURES.flatMap(feature => feature.screens);
