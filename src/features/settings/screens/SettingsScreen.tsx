import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { ListRow } from '../../../shared/ui/ListRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { AccountRows } from '../components/AccountRows';
import { ClearCacheRow } from '../components/ClearCacheRow';
import { PreferenceRows } from '../components/PreferenceRows';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const { appVersion } = usePlatform();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <SectionHeader title={t('sections.account')} />
      <AccountRows />
      <SectionHeader title={t('sections.preferences')} />
      <PreferenceRows />
      <SectionHeader title={t('sections.storage')} />
      <ClearCacheRow />
      <SectionHeader title={t('sections.support')} />
      <ListRow
        icon="feedback"
        label={t('feedback.title')}
        hasChevron
        onPress={() => navigation.navigate('Feedback')}
      />
      <ListRow
        icon="license"
        label={t('licences.title')}
        hasChevron
        onPress={() => navigation.navigate('Licences')}
      />
      <SectionHeader />
      <SignOutRow />
      <Text variant="footnote" color="foregroundSubtle" align="center" style={styles.version}>
        {t('common:version', { version: appVersion })}
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.screenBackground },
  content: { flexGrow: 1 },
  version: { marginTop: 'auto', padding: spacing.md },
}));
