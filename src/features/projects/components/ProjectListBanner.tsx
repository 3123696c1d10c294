import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { useConnectionState } from '../../connection/hooks/useConnection';
import { isConnectionError } from '../api/describeRequestError';

interface ProjectListBannerProps {
  error: Error | null;
  onRetry: () => void;
}

/** Says why the stored list may be out of date. */
export function ProjectListBanner({ error, onRetry }: ProjectListBannerProps): ReactElement | null {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const hasNetwork = useHasNetwork();
  const { blockReason } = useConnectionState();

  if (!hasNetwork) {
    return (
      <Banner tone="warning" icon="cloud-off" message={t('banner.offline')} style={styles.banner} />
    );
  }
  // ServerBlockedBanner reports a blocked server.
  if (error === null || blockReason !== null) {
    return null;
  }
  const actions = [{ label: t('common:retry'), onPress: onRetry }];
  return isConnectionError(error) ? (
    <Banner
      tone="warning"
      icon="cloud-off"
      message={t('banner.unreachable')}
      actions={actions}
      style={styles.banner}
    />
  ) : (
    <Banner
      tone="error"
      icon="error"
      message={t('banner.refreshFailed')}
      actions={actions}
      style={styles.banner}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.sm },
}));
