import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { Banner } from '../../../shared/ui/Banner';
import { describeRequestError } from '../api/describeRequestError';

interface RequestBannerProps {
  offlineMessage: string;
  error: Error | null;
}

/** Says that a form needs a connection, or why its request failed. */
export function RequestBanner({ offlineMessage, error }: RequestBannerProps): ReactElement | null {
  const { t } = useTranslation('projects');
  const hasNetwork = useHasNetwork();
  if (!hasNetwork) {
    return <Banner tone="warning" icon="cloud-off" message={offlineMessage} />;
  }
  return error && <Banner tone="error" icon="error" message={describeRequestError(error, t)} />;
}
