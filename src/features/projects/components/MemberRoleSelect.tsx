import type { ProjectMember } from '@inkhall/core/protocol/projects';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/ui/ConfirmDialog';
import { useToasts } from '../../../shared/ui/toasts';
import { describeRequestError } from '../api/describeRequestError';
import { useRemoveMember, useSaveMembers } from '../hooks/useMembers';
import type { AssignableRole } from '../types';
import { RoleSelect } from './RoleSelect';

interface MemberRoleSelectProps {
  member: ProjectMember & { role: AssignableRole };
}

/** Lets the owner change the role of `member`, or remove them after a confirmation. */
export function MemberRoleSelect({ member }: MemberRoleSelectProps): ReactElement {
  const { t } = useTranslation('projects');
  const toasts = useToasts();
  const saving = useSaveMembers(member.projectId);
  const removal = useRemoveMember(member.projectId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { displayName, email } = member;

  function changeRole(role: AssignableRole): void {
    // Unlike a callback of `mutate`, the promise also reports a failure after the sheet has closed.
    saving.mutateAsync([{ email, role }]).catch((error: unknown) =>
      toasts.showToast({
        message: `${t('share.roleNotChanged')} ${describeRequestError(error, t)}`,
      }),
    );
  }

  function closeDialog(): void {
    removal.reset();
    setIsDialogVisible(false);
  }

  return (
    <>
      <RoleSelect
        title={displayName}
        value={saving.isPending ? saving.variables[0].role : member.role}
        onChange={changeRole}
        extraActions={[
          {
            icon: 'person-remove',
            color: 'error',
            label: t('removeMember.action'),
            onPress: () => setIsDialogVisible(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('removeMember.title', { displayName })}
        message={t('removeMember.message')}
        confirmLabel={t('removeMember.confirm')}
        isLoading={removal.isPending}
        errorMessage={removal.error && describeRequestError(removal.error, t)}
        onConfirm={() => removal.mutate(member.userId, { onSuccess: closeDialog })}
        onCancel={removal.isPending ? noop : closeDialog}
      />
    </>
  );
}
