import type { Project } from '@inkhall/core/protocol/projects';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { Banner } from '../../../shared/ui/Banner';
import { BottomSheet } from '../../../shared/ui/BottomSheet';
import { ListRow } from '../../../shared/ui/ListRow';
import { describeRequestError } from '../api/describeRequestError';
import { useAddMemberForm } from '../hooks/useAddMemberForm';
import { useMembers } from '../hooks/useMembers';
import type { ProjectModalProps } from '../types';
import { AddMemberForm } from './AddMemberForm';
import { MemberList } from './MemberList';
import { RemoveProjectDialog } from './RemoveProjectDialog';

/** The members of a project. The owner manages them, and any other member can leave. */
export function ShareSheet({ project, isVisible, onClose }: ProjectModalProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const hasNetwork = useHasNetwork();
  const {
    data: members,
    error,
    isLoading,
    refetch,
  } = useMembers(project.id, isVisible && hasNetwork);
  // Held outside the sheet's content, so that a dismissed sheet reopens with the typed addresses.
  const form = useAddMemberForm(project.id, members ?? []);
  const isOwner = project.role === 'owner';

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={isOwner ? t('share.title') : project.name}
      trailingAction={{ label: t('common:done'), onPress: onClose }}
    >
      {!hasNetwork && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={t('needsConnection.share')}
          style={styles.banner}
        />
      )}
      {hasNetwork && error && (
        <Banner
          tone="error"
          icon="error"
          message={describeRequestError(error, t)}
          actions={[{ label: t('common:retry'), onPress: refetch }]}
          style={styles.banner}
        />
      )}
      {members ? (
        <>
          {isOwner && <AddMemberForm form={form} />}
          <MemberList members={members} canManage={isOwner && hasNetwork} />
        </>
      ) : (
        <View style={styles.placeholder}>
          {isLoading && (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.foregroundSubtle} />
          )}
        </View>
      )}
      {!isOwner && <LeaveProjectRow project={project} onLeft={onClose} />}
    </BottomSheet>
  );
}

function LeaveProjectRow({
  project,
  onLeft,
}: {
  project: Project;
  onLeft: () => void;
}): ReactElement {
  const { t } = useTranslation('projects');
  const navigation = useRootNavigation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleRemoved(): void {
    setIsDialogVisible(false);
    onLeft();
    navigation.popTo('Home');
  }

  return (
    <>
      <ListRow
        icon="logout"
        color="error"
        label={t('actions.leave')}
        onPress={() => setIsDialogVisible(true)}
      />
      <RemoveProjectDialog
        project={project}
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        onRemoved={handleRemoved}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
  placeholder: { height: 104, justifyContent: 'center' },
}));
