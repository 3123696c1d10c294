import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { ModalLayer } from './ModalLayer';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useIsMountedForTransition, useTransitionProgress } from './useModalTransition';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows that the confirmed action is running. */
  isLoading?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** To appear above a sheet, the dialog must be rendered among that sheet's children. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  const isMounted = useIsMountedForTransition(props.isVisible);
  if (!isMounted) {
    return null;
  }
  return (
    <ModalLayer onRequestClose={props.onCancel}>
      <DialogPanel {...props} />
    </ModalLayer>
  );
}

function DialogPanel({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useTransitionProgress(isVisible);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <View style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Scrim opacity={progress} onPress={onCancel} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, !isVisible && styles.inert, fadeStyle]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="foregroundSubtle" align="center">
            {message}
          </Text>
          {Boolean(errorMessage) && <FieldMessage errorMessage={errorMessage} />}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    marginVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.panelBackground,
  },
  inert: { pointerEvents: 'none' },
  content: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
