import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { TONE_COLORS } from '../../../shared/ui/tones';
import { useLocalWorkDialog } from '../hooks/useLocalWorkDialog';
import { hasUnsendableOps } from '../session/getSessionState';
import type { ProjectSession, SyncStatus } from '../types';
import { LocalWorkDialog } from './LocalWorkDialog';
import { STATUS_APPEARANCES } from './SyncChip';

interface SyncDetailsSheetProps {
  session: ProjectSession;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows how many edits are waiting and why, with the actions that resolve the cause. */
export function SyncDetailsSheet({
  session,
  isVisible,
  onClose,
}: SyncDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('details.title')}
      trailingAction={{ label: t('common:done'), onPress: onClose }}
    >
      <SyncSummary session={session} />
      <SyncActions session={session} />
    </BottomSheet>
  );
}

function SyncSummary({ session }: { session: ProjectSession }): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { colors } = useTheme();
  const { syncStatus, syncBlocker, pendingOpCount, rejectedOpCount, isRealtimeUnavailable } =
    useStore(session.state);
  const { tone, icon } = STATUS_APPEARANCES[syncStatus];
  const emptyQueueKey = syncStatus === 'synced' ? 'details.allSaved' : 'details.noneWaiting';

  return (
    <View style={styles.summary}>
      <View style={[styles.iconCircle, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
        <Icon name={icon} size={28} color={TONE_COLORS[tone].foreground} />
      </View>
      <Text variant="title" align="center">
        {pendingOpCount > 0 ? t('details.waiting', { count: pendingOpCount }) : t(emptyQueueKey)}
      </Text>
      <Text color="foregroundSubtle" align="center">
        {syncBlocker
          ? t(`blocker.${syncBlocker}`, { count: rejectedOpCount })
          : t(getUnblockedReasonKey(syncStatus))}
      </Text>
      {isRealtimeUnavailable && (
        <Text variant="footnote" color="warning" align="center">
          {t('notice.realtimeUnavailable')}
        </Text>
      )}
    </View>
  );
}

function getUnblockedReasonKey(status: SyncStatus): `details.${'synced' | 'conflict' | 'syncing'}` {
  return status === 'synced' || status === 'conflict' ? `details.${status}` : 'details.syncing';
}

function SyncActions({ session }: { session: ProjectSession }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const state = useStore(session.state);
  const dialog = useLocalWorkDialog(session);
  const canRetry = ![null, 'noNetwork', 'rateLimited'].includes(state.syncBlocker);
  const canSave = hasUnsendableOps(state);

  return (
    <View style={styles.actions}>
      {canSave && (
        <Button label={t('save.action')} onPress={() => dialog.openDialog('save', 'pendingOps')} />
      )}
      {canRetry && (
        <Button
          variant={canSave ? 'secondary' : 'primary'}
          label={t('common:retry')}
          onPress={() => session.retrySync()}
        />
      )}
      {(canSave || state.rejectedOpCount > 0) && (
        <Button
          variant="destructiveTonal"
          label={t('common:discard')}
          onPress={() => dialog.openDialog('discard', canSave ? 'pendingOps' : 'rejectedOps')}
        />
      )}
      <LocalWorkDialog session={session} dialog={dialog} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: 28,
  },
  actions: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
}));
