import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { makeStyles } from '../theme/makeStyles';
import { ModalLayer } from './ModalLayer';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scrim } from './Scrim';
import { useIsMountedForTransition, useTransitionProgress } from './useModalTransition';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 700;

interface BottomSheetProps extends Partial<
  Pick<ScreenHeaderProps, 'title' | 'leadingAction' | 'trailingAction'>
> {
  isVisible: boolean;
  /** Called for a tap outside, a drag down and Android's Back. The sheet stays until `isVisible` is false. */
  onClose: () => void;
  /** Takes the place of the title row. */
  header?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet the full height and leaves scrolling to `children`, such as a FlatList. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is shown, so their state resets each time. */
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const isMounted = useIsMountedForTransition(props.isVisible);
  if (!isMounted) {
    return null;
  }
  return (
    <ModalLayer onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  leadingAction,
  trailingAction,
  header,
  footer,
  isFullHeight = false,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  const progress = useTransitionProgress(isVisible);
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - progress.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.window, windowPadding]}>
      <Scrim opacity={progress} onPress={onClose} />
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          !isVisible && styles.inert,
          { paddingBottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.grabber} />
            {title === undefined ? (
              header
            ) : (
              <ScreenHeader
                title={title}
                leadingAction={leadingAction}
                trailingAction={trailingAction}
              />
            )}
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.panelBackground,
  },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  dragArea: { minHeight: spacing.lg },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.gridDot,
  },
  footer: { gap: spacing.sm, padding: spacing.md },
}));
