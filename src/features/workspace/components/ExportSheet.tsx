import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Banner } from '../../../shared/ui/Banner';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { Text } from '../../../shared/ui/Text';
import { useExport } from '../hooks/useExport';
import type { Workspace } from '../openWorkspace';
import { ExportOptions } from './ExportOptions';

interface ExportSheetProps {
  workspace: Workspace;
  isVisible: boolean;
  onClose: () => void;
}

export function ExportSheet({ workspace, isVisible, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('export.title')}
      footer={<Button variant="secondary" label={t('common:cancel')} onPress={onClose} />}
    >
      <ExportContent workspace={workspace} isVisible={isVisible} onClose={onClose} />
    </BottomSheet>
  );
}

function ExportProgress({ progress }: { progress: number | null }): ReactElement {
  const { t } = useTranslation('workspace');
  const styles = useStyles();
  const { colors } = useTheme();
  const statusText = t(progress === null ? 'export.preparing' : 'export.downloading');
  useAnnouncement(statusText);

  return (
    <View style={styles.progressArea}>
      {progress === null ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <ProgressBar progress={progress} label={statusText} />
      )}
      <Text color="foregroundSubtle">{statusText}</Text>
    </View>
  );
}

function ExportContent({ workspace, isVisible, onClose }: ExportSheetProps): ReactElement {
  const styles = useStyles();
  const { isRunning, progress, errorMessage, startExport } = useExport(
    workspace,
    isVisible,
    onClose,
  );

  if (isRunning) {
    return <ExportProgress progress={progress} />;
  }
  return (
    <>
      {errorMessage !== null && (
        <Banner tone="error" icon="error" message={errorMessage} style={styles.banner} />
      )}
      <ExportOptions canvas={workspace.canvas} onSelect={startExport} />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  progressArea: {
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  banner: { margin: spacing.md, marginBottom: 0 },
}));
