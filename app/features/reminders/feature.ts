import type { Feature } from '@app/navigation/Feature';

import { ReminderScheduler } from './components/ReminderScheduler';

export const remindersFeature: Feature = {
  screens: [],
  Background: ReminderScheduler,
};
