import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Badge } from '../../../shared/ui/Badge';
import { Text } from '../../../shared/ui/Text';
import { formatServerAddress } from '../service/serverAddress';
import { formatKeyFingerprint, type ServerConfig } from '../service/serverConfig';

interface DetailRowProps {
  label: string;
  value: string;
  children?: ReactNode;
}

function DetailRow({ label, value, children }: DetailRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.rowText}>
        <Text variant="footnote" color="foregroundSubtle">
          {label}
        </Text>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function SavedIdentityCard({ serverConfig }: { serverConfig: ServerConfig }): ReactElement {
  const { t } = useTranslation('connection');
  const styles = useStyles();
  const { baseUrl, addedAt, pinnedKeys } = serverConfig;
  const addedDate = t('identity.addedDate', { addedAt: new Date(addedAt) });

  return (
    <View style={styles.card}>
      <DetailRow label={t('identity.server')} value={formatServerAddress(baseUrl)} />
      <DetailRow label={t('identity.trustedSince')} value={addedDate} />
      <DetailRow
        label={t('identity.savedKey', { count: pinnedKeys.length })}
        value={pinnedKeys.map(formatKeyFingerprint).join('\n')}
      >
        <Badge tone="error" icon="close" label={t('identity.noMatch')} />
      </DetailRow>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  // The background shows through the gaps as the dividers.
  card: {
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.panelBackground,
  },
  rowText: { flexGrow: 1, flexShrink: 1 },
}));
