import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { useSyncAnnouncement } from '../hooks/useSyncAnnouncement';
import type { ProjectSession } from '../types';
import { SyncChip } from './SyncChip';
import { SyncDetailsSheet } from './SyncDetailsSheet';

/** The project name above the sync chip. A press opens the details, and retries a failed sync. */
export function SyncStatusButton({ session }: { session: ProjectSession }): ReactElement {
  const { t } = useTranslation('sync');
  const name = useStore(session.state, state => state.project.name);
  const status = useStore(session.state, state => state.syncStatus);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  useSyncAnnouncement(status);

  function handlePress(): void {
    if (status === 'failed') {
      session.retrySync();
    }
    setIsSheetVisible(true);
  }

  const labelKey = status === 'failed' ? 'button.retryLabel' : 'button.label';
  return (
    <>
      <Touchable
        aria-label={t(labelKey, { name, status: t(`status.${status}`) })}
        accessibilityHint={t('button.hint')}
        onPress={handlePress}
        style={styles.button}
      >
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <SyncChip status={status} />
      </Touchable>
      <SyncDetailsSheet
        session={session}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
  name: { maxWidth: '100%' },
});
