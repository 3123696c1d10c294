import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLogger } from '../../../shared/logging/logger';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { useToasts } from '../../../shared/ui/toasts';
import { writeLogFile } from '../log/writeLogFile';

/** Returns the function that opens the system's share sheet with the log file. */
export function useShareLog(): () => void {
  const { t } = useTranslation('settings');
  const platform = usePlatform();
  const logger = useLogger();
  const toasts = useToasts();
  const { mutate } = useMutation({
    mutationFn: async () => platform.shareFile(await writeLogFile(platform, logger)),
    onError: () => toasts.showToast({ message: t('feedback.shareLogFailed') }),
  });
  return mutate;
}
