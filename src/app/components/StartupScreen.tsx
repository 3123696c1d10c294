import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Startup } from '../../shared/hooks/useStartup';
import { AppLogo } from '../../shared/ui/AppLogo';
import { Screen } from '../../shared/ui/Screen';
import { StatusView } from '../../shared/ui/StatusView';

/** Continues the launch screen while local storage opens, and offers a retry when it cannot. */
export function StartupScreen({ startup }: { startup: Startup<never> }): ReactElement {
  const { t } = useTranslation();
  if (startup.status === 'failed') {
    return (
      <Screen>
        <StatusView
          icon="error"
          tone="error"
          title={t('startup.title')}
          message={t('startup.message')}
          action={{ label: t('tryAgain'), onPress: startup.retryStart }}
        />
      </Screen>
    );
  }
  return (
    <Screen edges={[]}>
      <View style={styles.logoArea}>
        <AppLogo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logoArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
