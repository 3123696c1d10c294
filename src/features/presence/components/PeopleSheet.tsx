import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { usePreference } from '../../../shared/preferences/usePreference';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type { PresenceProps } from '../createPresenceController';
import { SHOW_CURSORS_PREFERENCE } from '../cursorPreference';
import { useIsInRoom, useOtherUsers } from '../hooks/useRoster';
import type { PresentPeer } from '../peers/Roster';
import { PersonRow } from './PersonRow';

/** A longer list fills the screen, and is virtualised. */
const MAX_INLINE_ROWS = 10;

interface PeopleSheetProps extends PresenceProps {
  isVisible: boolean;
  onClose: () => void;
  onSharePress?: () => void;
}

/** The Follow list. */
export function PeopleSheet({
  presence,
  isVisible,
  onClose,
  onSharePress,
}: PeopleSheetProps): ReactElement {
  const { t } = useTranslation(['presence', 'common']);
  const styles = useStyles();
  const isInRoom = useIsInRoom(presence);
  const users = useOtherUsers(presence);
  const presenterUserId = useStore(presence.roster.state, state => state.presenter?.userId);
  const isLongList = users.length > MAX_INLINE_ROWS;

  function renderUser(user: PresentPeer): ReactElement {
    const handleFollow = (): void => {
      presence.following.startFollowing(user);
      onClose();
    };
    return (
      <PersonRow
        key={user.userId}
        person={user}
        isPresenting={user.userId === presenterUserId}
        onFollow={handleFollow}
      />
    );
  }

  const header = isInRoom ? (
    <SectionHeader title={t('people.hereNow', { count: users.length + 1 })} />
  ) : (
    <Banner tone="warning" icon="cloud-off" message={t('people.offline')} style={styles.banner} />
  );
  const footer = <OwnRows presence={presence} onSharePress={onSharePress} />;

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('people.title')}
      trailingAction={{ label: t('common:done'), onPress: onClose }}
      isFullHeight={isLongList}
    >
      {isLongList ? (
        <FlatList
          data={users}
          keyExtractor={user => user.userId}
          renderItem={({ item }) => renderUser(item)}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      ) : (
        <>
          {header}
          {users.map(renderUser)}
          {footer}
        </>
      )}
      <CursorSwitch />
    </BottomSheet>
  );
}

function OwnRows({
  presence,
  onSharePress,
}: Pick<PeopleSheetProps, 'presence' | 'onSharePress'>): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const { user } = presence.account;
  const role = useStore(presence.session.state, state => state.project.role);
  const isPresenting = useStore(
    presence.roster.state,
    state => state.presenter?.userId === user.id,
  );
  const shareIcon = (
    <View style={styles.shareIcon}>
      <Icon name="person-add" color="primary" />
    </View>
  );

  return (
    <>
      <PersonRow isOwnUser person={{ ...user, role }} isPresenting={isPresenting} />
      {onSharePress && (
        <ListRow
          label={t('people.share')}
          color="primary"
          leading={shareIcon}
          onPress={onSharePress}
        />
      )}
    </>
  );
}

function CursorSwitch(): ReactElement {
  const { t } = useTranslation('presence');
  const [isShowingCursors, setIsShowingCursors] = usePreference(SHOW_CURSORS_PREFERENCE);
  return (
    <SwitchRow
      label={t('people.showCursors')}
      value={isShowingCursors}
      onValueChange={setIsShowingCursors}
    />
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  shareIcon: { padding: 8, borderRadius: 20, backgroundColor: colors.primaryContainer },
}));
