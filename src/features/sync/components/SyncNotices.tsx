import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/ui/Banner';
import { useLocalWorkDialog } from '../hooks/useLocalWorkDialog';
import { useRefusalToasts } from '../hooks/useRefusalToasts';
import { hasUnsendableOps } from '../session/getSessionState';
import type { LocalWork, ProjectSession } from '../types';
import { LocalWorkDialog } from './LocalWorkDialog';
import { LostTextNotice } from './LostTextNotice';
import { StorageFailureBanner } from './StorageFailureBanner';

/** The sync banners of an open project, as siblings for the parent to lay out. */
export function SyncNotices({ session }: { session: ProjectSession }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const hasAccess = useStore(session.state, state => state.hasAccess);
  const unsendableOpCount = useStore(session.state, state =>
    hasUnsendableOps(state) ? state.pendingOpCount : 0,
  );
  const rejectedOpCount = useStore(session.state, state => state.rejectedOpCount);
  const recoveredItemCount = useStore(session.state, state => state.recoveredItemCount);
  const lostText = useStore(session.state, state => state.lostTexts[0]);
  const isRealtimeUnavailable = useStore(session.state, state => state.isRealtimeUnavailable);
  const [isRealtimeNoticeDismissed, setIsRealtimeNoticeDismissed] = useState(false);
  const dialog = useLocalWorkDialog(session);
  useRefusalToasts(session);

  function getWorkActions(work: LocalWork): { label: string; onPress: () => void }[] {
    return [
      { label: t('save.action'), onPress: () => dialog.openDialog('save', work) },
      { label: t('common:discard'), onPress: () => dialog.openDialog('discard', work) },
    ];
  }

  return (
    <>
      <StorageFailureBanner />
      {unsendableOpCount > 0 && (
        <Banner
          tone="error"
          icon="lock"
          message={t('notice.unsendable', {
            reason: t(hasAccess ? 'blocker.forbidden' : 'blocker.accessLost'),
            count: unsendableOpCount,
          })}
          actions={getWorkActions('pendingOps')}
        />
      )}
      {!hasAccess && unsendableOpCount === 0 && (
        <Banner tone="error" icon="lock" message={t('blocker.accessLost')} />
      )}
      {rejectedOpCount > 0 && (
        <Banner
          tone="error"
          icon="sync-problem"
          message={t('blocker.opRejected', { count: rejectedOpCount })}
          actions={[
            { label: t('common:retry'), onPress: () => session.retrySync() },
            {
              label: t('common:discard'),
              onPress: () => dialog.openDialog('discard', 'rejectedOps'),
            },
          ]}
        />
      )}
      {recoveredItemCount > 0 && (
        <Banner
          tone="warning"
          icon="history"
          message={t('notice.restored', { count: recoveredItemCount })}
          actions={getWorkActions('recoveredItems')}
        />
      )}
      {lostText && <LostTextNotice key={lostText.id} session={session} lostText={lostText} />}
      {isRealtimeUnavailable && !isRealtimeNoticeDismissed && (
        <Banner
          tone="info"
          icon="info"
          message={t('notice.realtimeUnavailable')}
          onDismiss={() => setIsRealtimeNoticeDismissed(true)}
        />
      )}
      <LocalWorkDialog session={session} dialog={dialog} />
    </>
  );
}
