import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { StatusView } from '../../../shared/ui/StatusView';
import { useConnectionState } from '../../connection/hooks/useConnection';
import { SingleSignOnAttempt } from '../components/SingleSignOnAttempt';

export function SingleSignOnScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useRootNavigation();
  const ssoUrl = useConnectionState().serverConfig?.ssoUrl;
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <Screen>
      <ScreenHeader
        title={t('singleSignOn.title')}
        leadingAction={{ label: t('common:cancel'), onPress: () => navigation.goBack() }}
      />
      <View style={styles.content}>
        {ssoUrl ? (
          // A new key gives each attempt its own `state`, code verifier and web view.
          <SingleSignOnAttempt
            key={attemptCount}
            ssoUrl={ssoUrl}
            onRetry={() => setAttemptCount(attemptCount + 1)}
          />
        ) : (
          <StatusView
            icon="key"
            title={t('singleSignOn.failedTitle')}
            message={t('singleSignOn.withdrawn')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
