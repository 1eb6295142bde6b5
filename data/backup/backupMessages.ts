export const BACKUP_MESSAGES = {
  exportIntroduction:
    'One ZIP file with everything. You can restore it on any device.',
  contents: 'Includes Recently deleted.',
  restoreIntroduction:
    'Choose a ZIP file that Holdall exported. You see what it holds before anything changes.',
  merge: 'Restoring deletes nothing and keeps your newer edits.',
  unchanged: 'You already have everything in this backup.',
} as const;
