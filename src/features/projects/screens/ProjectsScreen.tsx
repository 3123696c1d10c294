import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, RefreshControl, View } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { StatusView } from '../../../shared/ui/StatusView';
import { useToasts } from '../../../shared/ui/toasts';
import { useConnectionState } from '../../connection/hooks/useConnection';
import type { ProjectListEntry } from '../../sync/types';
import { describeRequestError, isConnectionError } from '../api/describeRequestError';
import { EmptyListIllustration } from '../components/EmptyListIllustration';
import { NewProjectSheet } from '../components/NewProjectSheet';
import { ProjectActions } from '../components/ProjectActions';
import { ProjectList } from '../components/ProjectList';
import { ProjectListBanner } from '../components/ProjectListBanner';
import { ProjectListSkeleton } from '../components/ProjectListSkeleton';
import { useProjectList } from '../hooks/useProjectList';

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const toasts = useToasts();
  const hasNetwork = useHasNetwork();
  const { blockReason } = useConnectionState();
  const { entries, hasList, error, isRefreshing, refreshList } = useProjectList();
  const [isNewProjectVisible, setIsNewProjectVisible] = useState(false);
  const [selectedEntry, setSelectedEntry] = useState<ProjectListEntry | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const openProject = useCallback(
    ({ project, isCached }: ProjectListEntry) => {
      if (isCached || hasNetwork) {
        Keyboard.dismiss();
        navigation.navigate('Workspace', { projectId: project.id });
      } else {
        toasts.showToast({ message: t('needsConnection.open') });
      }
    },
    [hasNetwork, navigation, toasts, t],
  );

  const openMenu = useCallback((entry: ProjectListEntry) => {
    Keyboard.dismiss();
    setSelectedEntry(entry);
    setIsMenuVisible(true);
  }, []);

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.foregroundSubtle}
      colors={[colors.primary]}
      progressBackgroundColor={colors.floatingBackground}
    />
  );

  function renderContent(): ReactElement {
    if (!hasList && hasNetwork && error === null) {
      return <ProjectListSkeleton />;
    }
    if (!hasList) {
      const isOffline = !hasNetwork || isConnectionError(error);
      const message = isOffline ? t('errors.unreachable') : describeRequestError(error, t);
      return (
        <StatusView
          icon={isOffline ? 'cloud-off' : 'error'}
          tone={isOffline ? 'warning' : 'error'}
          title={t('list.loadFailed')}
          message={blockReason === null ? message : undefined}
          action={{ label: t('common:tryAgain'), isLoading: isRefreshing, onPress: refreshList }}
        />
      );
    }
    if (entries.length === 0) {
      return (
        <StatusView
          illustration={<EmptyListIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            icon: 'add',
            label: t('create.title'),
            onPress: () => setIsNewProjectVisible(true),
          }}
          refreshControl={refreshControl}
        />
      );
    }
    return (
      <ProjectList
        entries={entries}
        onEntryPress={openProject}
        onEntryLongPress={openMenu}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <View style={styles.screen}>
      {hasList && <ProjectListBanner error={error} onRetry={refreshList} />}
      {renderContent()}
      <NewProjectSheet
        isVisible={isNewProjectVisible}
        onClose={() => setIsNewProjectVisible(false)}
      />
      {selectedEntry && (
        <ProjectActions
          key={selectedEntry.project.id}
          project={selectedEntry.project}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
}));
