import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '../../../shared/ui/toasts';
import type { PresenceController } from '../createPresenceController';

/** Shows each PresenceNotice as a toast. */
export function usePresenceToasts({ following, mode, notices, roster }: PresenceController): void {
  const { t } = useTranslation('presence');
  const toasts = useToasts();

  useEffect(() => {
    const followAction = { label: t('follow'), onPress: () => following.followPresenter() };

    function hideFollowToast(): void {
      const { toast } = toasts.state.getState();
      if (toast?.action === followAction) {
        toasts.hideToast(toast);
      }
    }

    const cleanups = [
      hideFollowToast,
      mode.subscribe(hideFollowToast),
      roster.state.subscribe(({ presenter }) => {
        if (!presenter) {
          hideFollowToast();
        }
      }),
      notices.subscribe(notice => {
        const name = 'displayName' in notice ? notice.displayName : '';
        toasts.showToast({
          message: t(`notices.${notice.type}`, { name }),
          action: notice.type === 'alreadyPresenting' ? followAction : undefined,
        });
      }),
    ];
    return () => cleanups.forEach(cleanup => cleanup());
  }, [following, mode, notices, roster, t, toasts]);
}
