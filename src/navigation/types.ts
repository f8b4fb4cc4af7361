import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Settings: undefined;
};

/** With `draftId`, the captured text is appended to that open draft. */
type CaptureParams = { draftId?: string } | undefined;

/** Routes carry ids, never note text. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Record: CaptureParams;
  /** With `scanId`, continues that unfinished scan. */
  Scan: (CaptureParams & { scanId?: string }) | undefined;
  Editor: { draftId: string };
  /** With `searchText`, opens find-in-note at the first match. */
  Note: { noteId: string; searchText?: string };
  Folders: undefined;
  RecentlyDeleted: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Backup: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends StackRoutes {}
  }
}
