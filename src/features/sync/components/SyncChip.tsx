import type { IconName } from '@inkhall/core/design/icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../shared/ui/Badge';
import { Text } from '../../../shared/ui/Text';
import type { Tone } from '../../../shared/ui/tones';
import type { SyncStatus } from '../types';

export const STATUS_APPEARANCES: Record<SyncStatus, { tone: Tone; icon: IconName }> = {
  synced: { tone: 'success', icon: 'cloud-done' },
  syncing: { tone: 'info', icon: 'sync' },
  offline: { tone: 'neutral', icon: 'cloud-off' },
  conflict: { tone: 'warning', icon: 'warning' },
  failed: { tone: 'error', icon: 'sync-problem' },
};

export function SyncChip({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const statusText = t(`status.${status}`);
  const failedLabel = (
    <>
      {statusText}
      {' · '}
      <Text variant="caption" color="error" style={styles.retryLabel}>
        {t('common:retry')}
      </Text>
    </>
  );
  return (
    <Badge {...STATUS_APPEARANCES[status]} label={status === 'failed' ? failedLabel : statusText} />
  );
}

const styles = StyleSheet.create({ retryLabel: { textDecorationLine: 'underline' } });
