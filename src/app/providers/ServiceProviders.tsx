import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { AuthProvider } from '../../features/auth/hooks/useAuth';
import { ConnectionProvider } from '../../features/connection/hooks/useConnection';
import { useStartup } from '../../shared/hooks/useStartup';
import { useLogger } from '../../shared/logging/logger';
import { DeviceStateProvider } from '../../shared/platform/deviceState';
import { usePlatform } from '../../shared/platform/PlatformContext';
import { PreferencesProvider } from '../../shared/preferences/usePreference';
import { StartupScreen } from '../components/StartupScreen';
import { AppServicesProvider, startAppServices } from '../services/startAppServices';

export function ServiceProviders({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const logger = useLogger();
  const startup = useStartup(
    useCallback(() => startAppServices(platform, logger), [platform, logger]),
  );
  if (startup.status !== 'running') {
    return <StartupScreen startup={startup} />;
  }

  const { services } = startup;
  return (
    <AppServicesProvider value={services}>
      <PreferencesProvider value={services.preferences}>
        <DeviceStateProvider value={services.deviceState}>
          <QueryClientProvider client={services.queryClient}>
            <ConnectionProvider value={services.connection}>
              <AuthProvider value={services.auth}>{children}</AuthProvider>
            </ConnectionProvider>
          </QueryClientProvider>
        </DeviceStateProvider>
      </PreferencesProvider>
    </AppServicesProvider>
  );
}
