import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import type { SyncStatus } from '../types';

/** Announces each change of `status` except Syncing, which would otherwise follow every edit. */
export function useSyncAnnouncement(status: SyncStatus): void {
  const { t } = useTranslation('sync');
  const [announcedStatus, setAnnouncedStatus] = useState<SyncStatus | null>(null);
  if (status !== 'syncing' && status !== announcedStatus) {
    setAnnouncedStatus(status);
  }
  useAnnouncement(announcedStatus && t(`status.${announcedStatus}`));
}
