import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { StatusView } from '../../../shared/ui/StatusView';
import { useSingleSignOn } from '../hooks/useSingleSignOn';

function ProgressOverlay({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.screenBackground }]}>
      <StatusView
        title={title}
        illustration={<ActivityIndicator aria-hidden size="large" color={colors.primary} />}
      />
    </View>
  );
}

interface SingleSignOnAttemptProps {
  ssoUrl: string;
  onRetry: () => void;
}

export function SingleSignOnAttempt({ ssoUrl, onRetry }: SingleSignOnAttemptProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { SignInWebView } = usePlatform();
  const step = useSingleSignOn(ssoUrl);
  const retryAction = { label: t('common:tryAgain'), onPress: onRetry };

  switch (step.status) {
    case 'checkingServer':
      return <ProgressOverlay title={t('singleSignOn.opening')} />;
    case 'authorizing':
      return (
        <>
          <SignInWebView {...step.webViewProps} />
          {!step.isPageLoaded && <ProgressOverlay title={t('singleSignOn.opening')} />}
        </>
      );
    case 'exchangingCode':
      return <ProgressOverlay title={t('signIn.submitting')} />;
    case 'declined':
      return (
        <StatusView
          icon="key"
          title={t('singleSignOn.declinedTitle')}
          message={t('singleSignOn.declined')}
          action={retryAction}
        />
      );
    case 'failed':
      return (
        <StatusView
          icon="error"
          tone="error"
          title={t('singleSignOn.failedTitle')}
          message={step.errorMessage}
          action={retryAction}
        />
      );
  }
}
