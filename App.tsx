import type { ReactElement } from 'react';
import { SessionNavigator } from './src/app/navigation/SessionNavigator';
import { RootProviders } from './src/app/providers/RootProviders';
import type { PlatformServices } from './src/shared/platform/types';

interface AppProps {
  platform: PlatformServices;
  /** Fills in the address field of Server setup. */
  initialServerAddress?: string;
}

export function App({ platform, initialServerAddress }: AppProps): ReactElement {
  return (
    <RootProviders platform={platform}>
      <SessionNavigator initialServerAddress={initialServerAddress} />
    </RootProviders>
  );
}
