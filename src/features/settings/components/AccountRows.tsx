import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../shared/api/account';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Avatar } from '../../../shared/ui/Avatar';
import { ListRow } from '../../../shared/ui/ListRow';
import { Text } from '../../../shared/ui/Text';
import { formatServerAddress } from '../../connection/service/serverAddress';

export function AccountRows(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { user, baseUrl } = useAccount();
  return (
    <>
      <View accessible style={styles.userRow}>
        <Avatar displayName={user.displayName} color={user.cursorColor} size={48} />
        <View style={styles.labels}>
          <Text variant="headline">{user.displayName}</Text>
          <Text color="foregroundSubtle">{user.email}</Text>
        </View>
      </View>
      <ListRow icon="dns" label={t('server')} value={formatServerAddress(baseUrl)} />
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  userRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
  labels: { flex: 1 },
}));
