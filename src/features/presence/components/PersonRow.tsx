import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import type { PresentPeer } from '../peers/Roster';

interface PersonRowProps {
  person: Pick<PresentPeer, 'displayName' | 'cursorColor' | 'role'>;
  isPresenting: boolean;
  isOwnUser?: boolean;
  onFollow?: () => void;
}

export function PersonRow({
  person,
  isPresenting,
  isOwnUser = false,
  onFollow,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation(['presence', 'common']);
  const styles = useStyles();
  const { displayName, cursorColor, role } = person;

  return (
    <View style={styles.row}>
      <Avatar displayName={displayName} color={cursorColor} />
      <View style={styles.labels}>
        <Text variant="bodyLarge" weight="medium" numberOfLines={2}>
          {displayName}
          {isOwnUser && (
            <Text variant="bodyLarge" color="foregroundSubtle">{` ${t('people.you')}`}</Text>
          )}
        </Text>
        {isPresenting && (
          <View style={styles.presenterStatus}>
            <Icon name="co-present" size={15} color="error" />
            <Text variant="footnote" weight="semiBold" color="error">
              {t('people.presenting')}
            </Text>
          </View>
        )}
        {!isPresenting && role && (
          <Text variant="footnote" color="foregroundSubtle">
            {t(`common:roles.${role}`)}
          </Text>
        )}
      </View>
      {onFollow && (
        <Button
          isCompact
          variant={isPresenting ? 'primary' : 'secondary'}
          label={t('follow')}
          accessibilityLabel={t('people.followPerson', { name: displayName })}
          onPress={onFollow}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  labels: { flex: 1 },
  presenterStatus: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
