import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Icon } from '../../../shared/ui/Icon';
import { Touchable } from '../../../shared/ui/Touchable';
import { canWriteProject } from '../../sync/canWriteProject';
import type { PresenceProps } from '../createPresenceController';
import { useIsInRoom } from '../hooks/useRoster';

/** Hidden from viewers. Offline it looks disabled but stays pressable, so that a tap can say why. */
export function PresentButton({ presence }: PresenceProps): ReactElement | null {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const isInRoom = useIsInRoom(presence);
  const canPresent = useStore(presence.session.state, canWriteProject);

  if (!canPresent) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('present')}
      aria-disabled={!isInRoom}
      accessibilityHint={isInRoom ? undefined : t('notices.presentingUnavailable')}
      onPress={() => presence.runTopBarAction(() => presence.presentation.startPresenting())}
      style={styles.target}
    >
      <View style={[styles.button, !isInRoom && styles.unavailable]}>
        <Icon name="play-arrow-filled" size={26} color={isInRoom ? 'primary' : 'controlOutline'} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  target: { padding: 4 },
  button: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
  unavailable: { backgroundColor: colors.insetBackground },
}));
