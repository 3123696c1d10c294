import type { Peer } from '@inkhall/core/protocol/realtime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import type { PresenceProps } from '../createPresenceController';
import { usePresenceMode } from '../hooks/usePresenceMode';
import { useIsInRoom } from '../hooks/useRoster';
import { useViewedFrame } from '../hooks/useViewedFrame';
import { countFollowers } from '../peers/rosterSelectors';
import { ModeBar } from './ModeBar';

/** Replaces the workspace's top bar while this user presents or follows. */
export function PresentationBar({ presence }: PresenceProps): ReactElement | null {
  const mode = usePresenceMode(presence);
  const followedPeer = useStore(presence.following.state, state => state.followedPeer);
  if (mode === 'presenting') {
    return <PresentingBar presence={presence} />;
  }
  return followedPeer && <FollowingBar presence={presence} peer={followedPeer} />;
}

function PresentingBar({ presence }: PresenceProps): ReactElement {
  const { t } = useTranslation('presence');
  const { colors } = useTheme();
  const { presentation, roster } = presence;
  const followerCount = useStore(roster.state, countFollowers);
  const isResuming = useStore(presentation.state, state => state.status === 'resuming');

  return (
    <ModeBar
      color={colors.presentingBar}
      leading={<Icon name="co-present" size={26} color="onSolid" />}
      title={t('presenting.title')}
      subtitle={
        isResuming ? t('reconnecting') : t('presenting.followers', { count: followerCount })
      }
      onStop={() => presence.runTopBarAction(() => presentation.stopPresenting())}
    />
  );
}

function FollowingBar({ presence, peer }: PresenceProps & { peer: Peer }): ReactElement {
  const { t } = useTranslation('presence');
  const isInRoom = useIsInRoom(presence);
  const frame = useViewedFrame(presence, peer.connectionId);
  const frameLabel =
    frame && t('following.frame', { ...frame, title: frame.title || t('frames.untitled') });

  return (
    <ModeBar
      color={peer.cursorColor}
      leading={<Avatar isInverted displayName={peer.displayName} color={peer.cursorColor} />}
      title={t('following.title', { name: peer.displayName })}
      subtitle={isInRoom ? frameLabel : t('reconnecting')}
      onStop={() => presence.runTopBarAction(() => presence.following.stopFollowing())}
    />
  );
}
