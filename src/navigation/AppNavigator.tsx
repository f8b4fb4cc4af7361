import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, type ReactNode } from 'react';
import { OverlayHost } from '../components/OverlayHost';
import { BackupScreen } from '../screens/BackupScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { FoldersScreen } from '../screens/FoldersScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { useAppDispatch } from '../store/hooks';
import { deepLinkOptions } from './deepLinks';
import { navigationRequested } from './navigationRequests';
import { useNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();

export function AppNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const dispatch = useAppDispatch();
  const containerRef = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    const listener = {
      actionCreator: navigationRequested,
      effect: ({ payload }: ReturnType<typeof navigationRequested>) =>
        containerRef.dispatch(payload),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [containerRef, dispatch]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      linking={deepLinkOptions}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          getId={({ params }) => params.draftId}
        />
        <Stack.Screen name="Note" component={NoteScreen} />
        <Stack.Screen name="Folders" component={FoldersScreen} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
