import { THEME_COLORS } from '@inkhall/core/design/themeColors';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { makeStyles } from '../theme/makeStyles';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { useIsCoveredByModal } from './modalQueue';
import { Text } from './Text';
import { useToasts, type Toast } from './toasts';
import { Touchable } from './Touchable';
import { useTransitionProgress } from './useModalTransition';

export const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

/** Draws the current toast, unless a modal above this layer draws it. The keyboard moves it to the top edge. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useToasts();
  const { toast, bottomOffset } = useStore(toasts.state);
  const isCovered = useIsCoveredByModal();
  const isKeyboardVisible = useIsKeyboardVisible();

  // Runs while covered too, so that a modal which opens or closes does not prolong the toast.
  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => toasts.hideToast(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toasts, toast]);

  if (toast === null || isCovered) {
    return null;
  }

  const position =
    edge === 'top' || isKeyboardVisible
      ? { top: insets.top }
      : { bottom: Math.max(insets.bottom, bottomOffset) };
  return (
    <View style={[styles.host, position]}>
      <ToastView key={toast.message} toast={toast} />
    </View>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const toasts = useToasts();
  const progress = useTransitionProgress(true);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const { message, isSuccess, action } = toast;

  function handleActionPress(): void {
    toasts.hideToast(toast);
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, !action && styles.inert, fadeStyle]}>
      {/* A toast is dark in both themes. */}
      {isSuccess && <Icon name="check-circle-filled" size={20} fill={THEME_COLORS.dark.success} />}
      <Text role="status" weight="medium" color="onSolid" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={handleActionPress} style={styles.action}>
          <Text weight="semiBold" color="toastAction" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing, floatingShadow }) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
    backgroundColor: colors.toastBackground,
    boxShadow: floatingShadow,
  },
  // A toast may cover the Close button of a modal.
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '45%',
    justifyContent: 'center',
  },
}));
