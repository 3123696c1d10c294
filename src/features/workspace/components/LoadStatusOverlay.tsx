import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { ProgressBar } from '../../../shared/ui/ProgressBar';
import { StatusView } from '../../../shared/ui/StatusView';
import { Text } from '../../../shared/ui/Text';
import type { ProjectSession } from '../../sync/types';

/** Covers the canvas until the project's items are loaded. */
export function LoadStatusOverlay({ session }: { session: ProjectSession }): ReactElement | null {
  const { t } = useTranslation(['workspace', 'common']);
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const { loadStatus, loadProgress, hasAccess } = useStore(session.state);

  // SyncNotices explains lost access.
  if (loadStatus === 'ready' || !hasAccess) {
    return null;
  }
  if (loadStatus === 'loading') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay, styles.progressArea]}>
        <Text color="foregroundSubtle">{t('load.opening')}</Text>
        <ProgressBar progress={loadProgress} label={t('load.opening')} style={styles.progressBar} />
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <StatusView
        icon="cloud-off"
        title={t('load.unavailableTitle')}
        message={hasNetwork ? t('load.unreachableMessage') : t('load.offlineMessage')}
        action={{ label: t('common:tryAgain'), onPress: () => session.retrySync() }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  overlay: { backgroundColor: colors.canvasBackground },
  progressArea: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  progressBar: { alignSelf: 'center', width: 180 },
}));
