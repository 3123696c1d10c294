import { useCallback, type ReactElement, type ReactNode } from 'react';
import { DocumentServiceProvider } from '../../features/documents/documentService';
import { SyncEngineProvider } from '../../features/sync/SyncEngineContext';
import { AccountProvider, type Account } from '../../shared/api/account';
import { useStartup } from '../../shared/hooks/useStartup';
import { StartupScreen } from '../components/StartupScreen';
import { useAppServices } from '../services/startAppServices';

interface AccountProvidersProps {
  account: Account;
  children: ReactNode;
}

export function AccountProviders({ account, children }: AccountProvidersProps): ReactElement {
  const { accountLifecycle } = useAppServices();
  const startup = useStartup(
    useCallback(() => accountLifecycle.startServices(account), [accountLifecycle, account]),
  );
  if (startup.status !== 'running') {
    return <StartupScreen startup={startup} />;
  }

  return (
    <AccountProvider value={account}>
      <SyncEngineProvider value={startup.services.syncEngine}>
        <DocumentServiceProvider value={startup.services.documentService}>
          {children}
        </DocumentServiceProvider>
      </SyncEngineProvider>
    </AccountProvider>
  );
}
