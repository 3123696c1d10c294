import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { IconButton } from '../../../shared/ui/IconButton';
import { AvatarStack } from '../../presence/components/AvatarStack';
import { PresentButton } from '../../presence/components/PresentButton';
import { SyncStatusButton } from '../../sync/components/SyncStatusButton';
import type { Workspace } from '../openWorkspace';
import type { SheetName } from './OverflowMenu';
import { WorkspaceSheets } from './WorkspaceSheets';

export function TopBar({ workspace }: { workspace: Workspace }): ReactElement {
  const { t } = useTranslation(['workspace', 'common']);
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back-ios-new"
          iconSize={20}
          label={t('common:back')}
          onPress={navigation.goBack}
        />
        <SyncStatusButton session={workspace.session} />
        <AvatarStack presence={workspace.presence} onPress={() => setOpenSheetName('people')} />
        <PresentButton presence={workspace.presence} />
        <IconButton
          icon="more-horiz"
          label={t('menu.open')}
          onPress={() => setOpenSheetName('menu')}
        />
      </View>
      <WorkspaceSheets
        workspace={workspace}
        openSheetName={openSheetName}
        onOpenSheetChange={setOpenSheetName}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
}));
