import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { FloatingPanel } from '../../../shared/ui/FloatingPanel';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import type { PresenceProps } from '../createPresenceController';

/** Offers to follow a new presenter, or to resume following, with one tap. */
export function FollowInvitation({ presence }: PresenceProps): ReactElement | null {
  const { t } = useTranslation(['presence', 'common']);
  const styles = useStyles();
  const { following } = presence;
  const invitation = useStore(following.state, state => state.invitation);
  const name = invitation?.peer.displayName;
  const message = invitation && t(`invitation.${invitation.reason}`, { name });
  useAnnouncement(message);

  if (!invitation) {
    return null;
  }
  const { peer, reason } = invitation;
  return (
    <FloatingPanel style={styles.panel}>
      <Avatar displayName={peer.displayName} color={peer.cursorColor} size={28} />
      <Text variant="label" weight="medium" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      <Button
        isCompact
        variant="link"
        label={t(reason === 'presenting' ? 'follow' : 'invitation.resume')}
        onPress={() => following.startFollowing(peer)}
        style={styles.action}
      />
      <IconButton
        icon="close"
        iconSize={20}
        color="foregroundSubtle"
        label={t('common:dismiss')}
        onPress={() => following.dismissInvitation()}
      />
    </FloatingPanel>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  panel: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingVertical: 1,
  },
  message: { flexShrink: 1, marginHorizontal: spacing.sm, paddingVertical: 2 },
  action: { maxWidth: '40%', paddingHorizontal: spacing.xs },
}));
