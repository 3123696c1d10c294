import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { SignInScreen } from '../../features/auth/screens/SignInScreen';
import { SingleSignOnScreen } from '../../features/auth/screens/SingleSignOnScreen';
import { ServerIdentityChangedScreen } from '../../features/connection/screens/ServerIdentityChangedScreen';
import { ServerSetupScreen } from '../../features/connection/screens/ServerSetupScreen';
import { FeedbackScreen } from '../../features/settings/screens/FeedbackScreen';
import { LicencesScreen } from '../../features/settings/screens/LicencesScreen';
import { WorkspaceScreen } from '../../features/workspace/screens/WorkspaceScreen';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { useTheme } from '../../shared/theme/ThemeProvider';
import type { Theme } from '../../shared/theme/tokens';
import { AccountProviders } from '../providers/AccountProviders';
import { useAppServices } from '../services/startAppServices';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Chooses the routes by the state of the connection and the session. */
export function SessionNavigator({
  initialServerAddress,
}: {
  initialServerAddress?: string;
}): ReactElement {
  const { connection, auth, countPendingOps } = useAppServices();
  const hasServer = useStore(connection.state, state => state.serverConfig !== null);
  const hasIdentityChanged = useStore(
    connection.state,
    state => state.blockReason === 'pinMismatch',
  );
  const account = useStore(auth.state, state => state.account);

  if (!hasServer) {
    return (
      <RootStack>
        <Stack.Screen name="ServerSetup">
          {() => <ServerSetupScreen initialAddress={initialServerAddress} />}
        </Stack.Screen>
      </RootStack>
    );
  }
  if (hasIdentityChanged) {
    return (
      <RootStack>
        <Stack.Screen name="ServerIdentityChanged">
          {() => <ServerIdentityChangedScreen countPendingOps={countPendingOps} />}
        </Stack.Screen>
      </RootStack>
    );
  }
  if (account === null) {
    return (
      <RootStack>
        <Stack.Screen name="SignIn">
          {() => <SignInScreen countPendingOps={countPendingOps} />}
        </Stack.Screen>
        <Stack.Screen name="SingleSignOn" component={SingleSignOnScreen} />
      </RootStack>
    );
  }
  return (
    <AccountProviders key={account.accountKey} account={account}>
      <RootStack>
        <Stack.Screen name="Home" component={HomeTabs} />
        {/* Swipe-back would take over strokes and pans. */}
        <Stack.Screen
          name="Workspace"
          component={WorkspaceScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </RootStack>
    </AccountProviders>
  );
}

function getNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.screenBackground } };
}

function RootStack({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer theme={getNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
