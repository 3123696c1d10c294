import type { Project } from '@inkhall/core/protocol/projects';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../shared/api/account';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { ActionSheet, type SheetAction } from '../../../shared/ui/ActionSheet';
import { Text } from '../../../shared/ui/Text';
import { formatEditedTime } from '../list/formatEditedTime';
import { formatOwnerName } from '../list/formatOwnerName';
import type { ProjectModalProps } from '../types';
import { ProjectThumbnail } from './ProjectThumbnail';
import { RemoveProjectDialog } from './RemoveProjectDialog';
import { RenameProjectSheet } from './RenameProjectSheet';
import { ShareSheet } from './ShareSheet';

type ModalName = 'rename' | 'share' | 'remove';

/** The long-press menu of a project, with the sheets and the dialog that it opens. */
export function ProjectActions({ project, isVisible, onClose }: ProjectModalProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const hasMembersFeature = useAccount().hasFeature('members');
  const [modalName, setModalName] = useState<ModalName | null>(null);
  const closeModal = (): void => setModalName(null);

  function getOwnerActions(): SheetAction[] {
    const shareAction: SheetAction = {
      icon: 'person-add',
      label: t('share.title'),
      onPress: () => setModalName('share'),
    };
    return [
      { icon: 'edit', label: t('actions.rename'), onPress: () => setModalName('rename') },
      ...(hasMembersFeature ? [shareAction] : []),
      {
        icon: 'delete',
        color: 'error',
        label: t('common:delete'),
        onPress: () => setModalName('remove'),
      },
    ];
  }

  function getMemberActions(): SheetAction[] {
    if (!hasMembersFeature) {
      return [];
    }
    return [
      { icon: 'group', label: t('share.members'), onPress: () => setModalName('share') },
      {
        icon: 'logout',
        color: 'error',
        label: t('actions.leave'),
        onPress: () => setModalName('remove'),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        header={<ProjectSummary project={project} />}
        actions={project.role === 'owner' ? getOwnerActions() : getMemberActions()}
      />
      <RenameProjectSheet
        project={project}
        isVisible={modalName === 'rename'}
        onClose={closeModal}
      />
      <ShareSheet project={project} isVisible={modalName === 'share'} onClose={closeModal} />
      <RemoveProjectDialog
        project={project}
        isVisible={modalName === 'remove'}
        onClose={closeModal}
        onRemoved={closeModal}
      />
    </>
  );
}

function ProjectSummary({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const editedTime = formatEditedTime(new Date(project.updatedAt), new Date(), t);
  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <ProjectThumbnail project={project} isCompact />
        <View style={styles.labels}>
          <Text role="heading" variant="headline" numberOfLines={3}>
            {project.name}
          </Text>
          <Text variant="footnote" color="foregroundSubtle">
            {`${formatOwnerName(project, t)} · ${editedTime}`}
          </Text>
        </View>
      </View>
      {project.role !== 'owner' && (
        <Text variant="footnote" color="foregroundSubtle">
          {t('actions.ownerOnly')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
}));
