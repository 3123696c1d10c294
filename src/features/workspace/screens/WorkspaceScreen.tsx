import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { StatusView } from '../../../shared/ui/StatusView';
import { WorkspaceContent } from '../components/WorkspaceContent';
import { useWorkspace } from '../hooks/useWorkspace';

export function WorkspaceScreen({ route, navigation }: RootScreenProps<'Workspace'>): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  const startup = useWorkspace(route.params.projectId);

  if (startup.status === 'failed') {
    return (
      <Screen>
        <ScreenHeader title={t('common:appName')} onBack={navigation.goBack} />
        <StatusView
          icon="error"
          tone="error"
          title={t('load.failedTitle')}
          message={t('load.failedMessage')}
          action={{ label: t('common:tryAgain'), onPress: startup.retryStart }}
        />
      </Screen>
    );
  }
  return (
    <Screen edges={[]} background="canvasBackground">
      {startup.status === 'running' && (
        <WorkspaceContent key={startup.services.session.projectId} workspace={startup.services} />
      )}
    </Screen>
  );
}
