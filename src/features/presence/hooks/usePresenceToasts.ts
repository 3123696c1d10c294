import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import type { PresenceController } from '../createPresenceController';

/** Shows each PresenceNotice as a toast. */
export function usePresenceToasts({ following, notices }: PresenceController): void {
  const { t } = useTranslation('presence');
  const toasts = useToasts();

  useEffect(() => {
    const followAction = { label: t('follow'), onPress: () => following.followPresenter() };
    const unsubscribe = notices.subscribe(notice => {
      const name = 'displayName' in notice ? notice.displayName : '';
      toasts.showToast({
        message: t(`notices.${notice.type}`, { name }),
        action: notice.type === 'alreadyPresenting' ? followAction : undefined,
      });
    });
    return () => {
      unsubscribe();
      // The action must not outlive the project that it belongs to.
      const { toast } = toasts.state.getState();
      if (toast?.action === followAction) {
        toasts.hideToast(toast);
      }
    };
  }, [following, notices, t, toasts]);
}
