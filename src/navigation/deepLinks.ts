import {
  CommonActions,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { StackRoutes } from './types';

/** Links only open screens. The microphone and the camera always need a tap. */
export const deepLinkOptions: LinkingOptions<StackRoutes> = {
  prefixes: ['sayleaf://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Library: 'library', Settings: 'settings' } },
      Record: 'record',
      Scan: 'scan',
      Note: 'note/:noteId',
    },
  },
  // Query parameters would become route parameters such as draftId.
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(/[?#].*/, ''), config),
  // A reset removes the open routes, so Record and Editor ask before they close.
  getActionFromState: state => CommonActions.reset(state),
};
