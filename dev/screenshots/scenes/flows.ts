import { ACCOUNT_FLOWS } from './account';
import { BROWSE_FLOWS } from './browse';
import { DATABASE_READ_FLOWS } from './databaseReads';
import { DOCUMENT_FLOWS } from './documents';
import { EDITOR_FLOWS } from './editor';
import { LAUNCH_FLOWS } from './launch';
import { MAINTENANCE_FLOWS } from './maintenance';
import { PLAN_FLOWS } from './plans';
import { SETTINGS_FLOWS } from './settings';
import { SYNC_FLOWS } from './sync';
import { TAG_FLOWS } from './tags';
import { TRANSFER_FLOWS } from './transfer';
import { WEB_ACCOUNT_FLOWS } from './webAccount';
import { WEB_SETTINGS_FLOWS } from './webSettings';
import { WEB_THING_FLOWS } from './webThings';

export const PHONE_FLOWS = [
  ...ACCOUNT_FLOWS,
  ...SYNC_FLOWS,
  ...PLAN_FLOWS,
  ...LAUNCH_FLOWS,
  ...SETTINGS_FLOWS,
  ...BROWSE_FLOWS,
  ...EDITOR_FLOWS,
  ...MAINTENANCE_FLOWS,
  ...TAG_FLOWS,
  ...TRANSFER_FLOWS,
  ...DOCUMENT_FLOWS,
  ...DATABASE_READ_FLOWS,
];

export const WEB_FLOWS = [
  ...WEB_ACCOUNT_FLOWS,
  ...WEB_THING_FLOWS,
  ...WEB_SETTINGS_FLOWS,
];
