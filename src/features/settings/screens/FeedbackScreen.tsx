import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import { MAX_FEEDBACK_LENGTH, countCodePoints } from '@inkhall/core/protocol/limits';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { getErrorStatus } from '../../../shared/api/ApiError';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { TextField } from '../../../shared/ui/TextField';
import { useToasts } from '../../../shared/ui/toasts';
import { isConnectionError } from '../../projects/api/describeRequestError';
import { DiscardFeedbackGuard } from '../components/DiscardFeedbackGuard';
import { useFeedbackForm } from '../hooks/useFeedbackForm';
import { useShareLog } from '../hooks/useShareLog';

/** In points. It leaves the counter and the error visible above the keyboard at 360 x 640. */
const FIELD_BASE_HEIGHT = 168;

function getFailureReason(error: Error): 'unreachable' | 'rateLimited' | 'other' {
  if (isConnectionError(error)) {
    return 'unreachable';
  }
  return getErrorStatus(error) === STATUS_BY_ERROR_CODE.rate_limited ? 'rateLimited' : 'other';
}

export function FeedbackScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const toasts = useToasts();
  const form = useFeedbackForm();
  const shareLog = useShareLog();
  const textLength = countCodePoints(form.text);
  const isTooLong = textLength > MAX_FEEDBACK_LENGTH;

  // An effect, so that the guard has rendered without a draft before the screen is removed.
  useEffect(() => {
    if (form.isSent) {
      toasts.showToast({ message: t('feedback.sent'), isSuccess: true });
      navigation.goBack();
    }
  }, [form.isSent, navigation, toasts, t]);

  return (
    <Screen>
      <ScreenHeader title={t('feedback.title')} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <TextField
          multiline
          label={t('feedback.label')}
          placeholder={t('feedback.placeholder')}
          value={form.text}
          onChangeText={form.setText}
          readOnly={form.isSending}
          counter={`${textLength}/${MAX_FEEDBACK_LENGTH}`}
          errorMessage={
            isTooLong ? t('feedback.tooLong', { maxLength: MAX_FEEDBACK_LENGTH }) : null
          }
          style={[styles.field, { height: FIELD_BASE_HEIGHT * fontScale }]}
        />
        <SwitchRow
          label={t('feedback.attachLog')}
          description={t('feedback.attachLogDescription')}
          value={form.isLogAttached}
          onValueChange={form.setIsLogAttached}
          style={styles.switchRow}
        />
        <ListRow
          label={t('feedback.shareLog')}
          description={t('feedback.shareLogDescription')}
          trailing={<Icon name="ios-share" size={22} color="foregroundSubtle" />}
          onPress={shareLog}
        />
      </ScrollView>
      <View style={styles.footer}>
        {form.error && (
          <Banner
            tone="error"
            icon="error"
            message={t(`feedback.failed.${getFailureReason(form.error)}`)}
          />
        )}
        <Button
          label={t('feedback.send')}
          isDisabled={!form.isValid}
          isLoading={form.isSending || form.isSent}
          onPress={form.submitForm}
        />
      </View>
      <DiscardFeedbackGuard />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  field: { flexGrow: 1, padding: spacing.md },
  switchRow: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  footer: { gap: spacing.sm, padding: spacing.md },
}));
