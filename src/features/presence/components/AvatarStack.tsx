import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { PresenceProps } from '../createPresenceController';
import { useIsInRoom, useOtherUsers } from '../hooks/useRoster';

const AVATAR_SIZE = 28;
const AVATAR_OVERLAP = 10;
const MAX_CIRCLE_COUNT = 3;

/** The other people in the project. With more than fit, the last circle is a "+N". */
export function AvatarStack({
  presence,
  onPress,
}: PresenceProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const isInRoom = useIsInRoom(presence);
  const users = useOtherUsers(presence);
  const visibleUsers =
    users.length > MAX_CIRCLE_COUNT ? users.slice(0, MAX_CIRCLE_COUNT - 1) : users;
  const overflowCount = users.length - visibleUsers.length;

  return (
    <Touchable
      aria-label={
        isInRoom ? t('people.button', { count: users.length + 1 }) : t('people.offlineButton')
      }
      onPress={() => onPress()}
      style={styles.button}
    >
      {users.length === 0 && (
        <Icon name="group" color={isInRoom ? 'foreground' : 'controlOutline'} />
      )}
      {visibleUsers.map((user, index) => (
        <View key={user.userId} testID="avatar" style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar displayName={user.displayName} color={user.cursorColor} size={AVATAR_SIZE} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={[styles.ring, styles.overlap]}>
          <View aria-hidden style={styles.overflow}>
            <Text variant="caption" allowFontScaling={false}>{`+${overflowCount}`}</Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  ring: { padding: 2, borderRadius: AVATAR_SIZE, backgroundColor: colors.panelBackground },
  overlap: { marginLeft: -AVATAR_OVERLAP },
  overflow: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: AVATAR_SIZE,
    backgroundColor: colors.insetBackground,
  },
}));
