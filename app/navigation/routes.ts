import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  AccountResults,
  AccountRoutes,
} from '@app/features/account/routes';
import type { AutosaveRoutes } from '@app/features/autosave/routes';
import type { CheckContentsRoutes } from '@app/features/checkContents/routes';
import type { DocumentsRoutes } from '@app/features/documents/routes';
import type { EditorResults, EditorRoutes } from '@app/features/editor/routes';
import type { FilesRoutes } from '@app/features/files/routes';
import type { MaintenanceRoutes } from '@app/features/maintenance/routes';
import type { OnboardingRoutes } from '@app/features/onboarding/routes';
import type { PhotosResults, PhotosRoutes } from '@app/features/photos/routes';
import type { PlansResults, PlansRoutes } from '@app/features/plans/routes';
import type { RapidAddRoutes } from '@app/features/rapidAdd/routes';
import type {
  SettingsResults,
  SettingsRoutes,
} from '@app/features/settings/routes';
import type { SpacesRoutes } from '@app/features/spaces/routes';
import type { TagsResults, TagsRoutes } from '@app/features/tags/routes';
import type { ThingsRoutes } from '@app/features/things/routes';
import type { TransferRoutes } from '@app/features/transfer/routes';

/** The params of every route. Params are serializable: they hold no callbacks. */
export type Routes = { Tabs: undefined } & AccountRoutes &
  AutosaveRoutes &
  CheckContentsRoutes &
  DocumentsRoutes &
  EditorRoutes &
  FilesRoutes &
  MaintenanceRoutes &
  OnboardingRoutes &
  PhotosRoutes &
  PlansRoutes &
  RapidAddRoutes &
  SettingsRoutes &
  SpacesRoutes &
  TagsRoutes &
  ThingsRoutes &
  TransferRoutes;

export type RouteName = keyof Routes;

/** The value that each picker route returns to `useOpenForResult`. */
export type Results = AccountResults &
  EditorResults &
  PhotosResults &
  PlansResults &
  SettingsResults &
  TagsResults;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;
