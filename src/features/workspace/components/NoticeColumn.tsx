import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { ServerBlockedBanner } from '../../connection/components/ServerBlockedBanner';
import { DocumentNotices } from '../../documents/components/DocumentNotices';
import { FollowInvitation } from '../../presence/components/FollowInvitation';
import { SyncNotices } from '../../sync/components/SyncNotices';
import type { Workspace } from '../openWorkspace';

/** Stacks the banners of every feature at the top of the canvas. */
export function NoticeColumn({ workspace }: { workspace: Workspace }): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    workspace.editor.state.setState({ bannersHeight: layout.y + layout.height });
  }

  return (
    <View onLayout={handleLayout} style={[styles.column, { left, right }]}>
      <ServerBlockedBanner />
      <SyncNotices session={workspace.session} />
      <DocumentNotices documents={workspace.documents} />
      <FollowInvitation presence={workspace.presence} />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  column: {
    position: 'absolute',
    top: 0,
    gap: spacing.xs,
    margin: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
