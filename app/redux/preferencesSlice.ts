import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A missing or invalid stored value falls back to its default. */
export const preferencesSchema = z.object({
  listView: z.enum(['cards', 'compact']).catch('cards'),
  sort: z.enum(['name', 'updated', 'created']).catch('updated'),
  /** The ISO 4217 code for new amounts. */
  currency: z.string().length(3).catch('USD'),
  hasFinishedOnboarding: z.boolean().catch(false),
  areRemindersEnabled: z.boolean().catch(true),
  /** What Scan reads first: the user's last choice. */
  scanSource: z.enum(['tag', 'label']).catch('tag'),
  /** The time of the last export, in ISO 8601 format. */
  lastExportAt: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    updatePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      return { ...state, ...action.payload };
    },
  },
});

export const { updatePreferences } = preferencesSlice.actions;
