import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../shared/ui/Banner';
import { useSyncEngine } from '../SyncEngineContext';

/** Shown while local writes fail. They stay in memory until one succeeds. */
export function StorageFailureBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const syncEngine = useSyncEngine();
  const hasFailure = useStore(syncEngine.storageState, state => state.writeError !== null);
  if (!hasFailure) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="error"
      message={t('blocker.storageFailure')}
      actions={[{ label: t('common:retry'), onPress: () => syncEngine.retryLocalWrites() }]}
      style={style}
    />
  );
}
