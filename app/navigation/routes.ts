import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from '@/app/account/routes';
import type { BackupRoutes } from '@/app/backup/routes';
import type { BriefRoutes } from '@/app/brief/routes';
import type { DnaRoutes } from '@/app/dna/routes';
import type { EditorRoutes } from '@/app/editor/routes';
import type { ExportRoutes } from '@/app/export/routes';
import type { PresentationRoutes } from '@/app/presentation/routes';
import type { ProfileRoutes } from '@/app/profile/routes';
import type { RecorderRoutes } from '@/app/recorder/routes';
import type { RehearsalRoutes } from '@/app/rehearsal/routes';
import type { RoomsRoutes } from '@/app/rooms/routes';
import type { SettingsRoutes } from '@/app/settings/routes';
import type { TakesRoutes } from '@/app/takes/routes';

export type RootTabRoutes = Record<'Projects' | 'AllExports' | 'Share' | 'Settings', undefined>;
export type ProjectTabRoutes = Record<'Brief' | 'Rehearse' | 'Takes' | 'Exports' | 'Presentation', undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<RootTabRoutes> | undefined;
  Project: { projectId: string; screen?: keyof ProjectTabRoutes };
} & AccountRoutes &
  BackupRoutes &
  BriefRoutes &
  DnaRoutes &
  EditorRoutes &
  ExportRoutes &
  PresentationRoutes &
  ProfileRoutes &
  RecorderRoutes &
  RehearsalRoutes &
  RoomsRoutes &
  SettingsRoutes &
  TakesRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
