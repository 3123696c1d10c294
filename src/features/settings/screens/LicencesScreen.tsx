import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenHeader } from '../../../shared/ui/ScreenHeader';
import { Text } from '../../../shared/ui/Text';
import LICENCE_NOTICES from '../licences/notices.generated.json';

type LicenceNotice = (typeof LICENCE_NOTICES)[number];

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const [selectedNotice, setSelectedNotice] = useState(LICENCE_NOTICES[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function openNotice(notice: LicenceNotice): void {
    setSelectedNotice(notice);
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <ScreenHeader title={t('licences.title')} onBack={() => navigation.goBack()} />
      <FlatList
        data={LICENCE_NOTICES}
        keyExtractor={notice => notice.name}
        ListHeaderComponent={
          <Text color="foregroundSubtle" style={styles.introduction}>
            {t('licences.introduction')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            label={item.name}
            description={item.licence}
            hasChevron
            onPress={() => openNotice(item)}
          />
        )}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={selectedNotice.name}
        trailingAction={{ label: t('common:done'), onPress: closeSheet }}
      >
        <Text selectable variant="footnote" style={styles.licenceText}>
          {selectedNotice.text || t('licences.noText', { licence: selectedNotice.licence })}
        </Text>
      </BottomSheet>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  introduction: { padding: spacing.md, borderBottomWidth: 1, borderColor: colors.divider },
  licenceText: { padding: spacing.md },
}));
