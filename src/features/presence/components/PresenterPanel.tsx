import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { useToastOffset } from '../../../shared/ui/toasts';
import type { PresenceProps } from '../createPresenceController';
import { FrameOrderSheet } from './FrameOrderSheet';
import { FrameStrip } from './FrameStrip';
import { PresenterControls } from './PresenterControls';

/** In a shorter window the panel is one row without thumbnails, which leaves room for the canvas. */
const MIN_WINDOW_HEIGHT_FOR_STRIP = 500;

/** The frame list and controls below the presenter's canvas. */
export function PresenterPanel({ presence }: PresenceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_STRIP;
  const hasFrames = useStore(presence.frameNavigator.state, state => state.frames.length > 0);
  const [panelHeight, setPanelHeight] = useState(0);
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  useToastOffset(panelHeight);

  return (
    <View
      onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, isCompact && styles.compactPanel, safeAreaPadding]}
    >
      {hasFrames ? <FrameHeader presence={presence} /> : <NoFramesHint />}
      {hasFrames && !isCompact && <FrameStrip presence={presence} />}
      <PresenterControls presence={presence} />
    </View>
  );
}

function FrameHeader({ presence }: PresenceProps): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();
  const { frames, currentIndex } = useStore(presence.frameNavigator.state);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.header}>
      <Text role="heading" variant="label">
        {t('frames.title')}
      </Text>
      <Text variant="footnote" color="foregroundSubtle" style={styles.flexibleText}>
        {currentIndex >= 0 &&
          t('frames.position', { position: currentIndex + 1, frameCount: frames.length })}
      </Text>
      <Button
        isCompact
        variant="link"
        label={t('frames.reorder')}
        isDisabled={frames.length < 2}
        onPress={() => setIsSheetVisible(true)}
      />
      <FrameOrderSheet
        presence={presence}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

function NoFramesHint(): ReactElement {
  const { t } = useTranslation('presence');
  const styles = useStyles();

  return (
    <View style={styles.hint}>
      <View style={styles.hintIcon}>
        <Icon name="grid-3x3" color="foregroundSubtle" />
      </View>
      <View style={styles.flexibleText}>
        <Text variant="label">{t('frames.emptyTitle')}</Text>
        <Text variant="footnote" color="foregroundSubtle">
          {t('frames.emptyHint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  panel: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  compactPanel: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  flexibleText: { flexGrow: 1, flexShrink: 1 },
  hint: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.xs,
  },
  hintIcon: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.insetBackground,
  },
}));
