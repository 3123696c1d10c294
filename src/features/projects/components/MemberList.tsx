import type { ProjectMember } from '@inkhall/core/protocol/projects';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../shared/api/account';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Avatar } from '../../../shared/ui/Avatar';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { Text } from '../../../shared/ui/Text';
import { MemberRoleSelect } from './MemberRoleSelect';

interface MemberListProps {
  members: ProjectMember[];
  canManage: boolean;
}

export function MemberList({ members, canManage }: MemberListProps): ReactElement {
  const { t } = useTranslation('projects');
  return (
    <>
      <SectionHeader title={`${t('share.members')} · ${members.length}`} />
      {members.map(member => (
        <MemberRow key={member.userId} member={member} canManage={canManage} />
      ))}
    </>
  );
}

function MemberRow({
  member,
  canManage,
}: {
  member: ProjectMember;
  canManage: boolean;
}): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const isCurrentUser = useAccount().user.id === member.userId;
  const { displayName, email, role } = member;
  return (
    <View style={styles.row}>
      <Avatar displayName={displayName} color={member.cursorColor} />
      <View style={styles.details}>
        <View accessible style={styles.labels}>
          <Text variant="bodyLarge" weight="medium">
            {displayName}
            {isCurrentUser && (
              <Text variant="bodyLarge" color="foregroundSubtle">{` ${t('share.you')}`}</Text>
            )}
          </Text>
          <Text variant="footnote" color="foregroundSubtle">
            {email}
          </Text>
        </View>
        {canManage && role !== 'owner' ? (
          <MemberRoleSelect member={{ ...member, role }} />
        ) : (
          <Text color="foregroundSubtle" style={styles.role}>
            {t(`common:roles.${role}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 2,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  labels: { flexGrow: 1, maxWidth: '100%', paddingLeft: 12 },
  role: { paddingHorizontal: 14 },
}));
