import { STATUS_BY_ERROR_CODE } from '@inkhall/core/protocol/errors';
import type { ProjectMember } from '@inkhall/core/protocol/projects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorStatus } from '../../../shared/api/ApiError';
import { useHasNetwork } from '../../../shared/platform/deviceState';
import { useToasts } from '../../../shared/ui/toasts';
import { describeRequestError } from '../api/describeRequestError';
import { parseEmailList } from '../sharing/parseEmailList';
import type { AssignableRole } from '../types';
import { useSaveMembers } from './useMembers';

export interface AddMemberFormState {
  emailText: string;
  role: AssignableRole;
  errorMessage: string | null;
  canSubmit: boolean;
  isSubmitting: boolean;
  changeEmailText: (emailText: string) => void;
  changeRole: (role: AssignableRole) => void;
  submitForm: () => void;
}

/** The form that adds one or several people by email. It skips addresses that are among `members`. */
export function useAddMemberForm(projectId: string, members: ProjectMember[]): AddMemberFormState {
  const { t } = useTranslation('projects');
  const toasts = useToasts();
  const hasNetwork = useHasNetwork();
  const saving = useSaveMembers(projectId);
  const [emailText, setEmailText] = useState('');
  const [role, changeRole] = useState<AssignableRole>('editor');
  const [validationMessage, setValidationMessage] = useState<string | null>(null);

  function isNewEmail(email: string): boolean {
    return members.every(member => member.email.toLowerCase() !== email);
  }

  function changeEmailText(nextText: string): void {
    setEmailText(nextText);
    setValidationMessage(null);
    if (saving.isError) {
      saving.reset();
    }
  }

  function addMembers(emails: string[]): void {
    const requests = emails.map(email => ({ email, role }));
    const count = emails.length;
    setValidationMessage(null);
    // Toasts, because the sheet may be closed before the requests end.
    saving.mutate(requests, {
      onSuccess: () => {
        setEmailText(currentText => (currentText === emailText ? '' : currentText));
        toasts.showToast({ message: t('share.added', { count }), isSuccess: true });
      },
      onError: () => toasts.showToast({ message: t('share.notAdded', { count }) }),
    });
  }

  function submitForm(): void {
    const result = parseEmailList(emailText);
    if (!result.isValid) {
      setValidationMessage(t('share.invalidEmail', { invalidText: result.invalidText }));
    } else if (result.emails.length === 0) {
      setValidationMessage(t('share.missingEmail'));
    } else if (!result.emails.some(isNewEmail)) {
      setValidationMessage(t('share.alreadyMember', { count: result.emails.length }));
    } else if (hasNetwork && !saving.isPending) {
      addMembers(result.emails.filter(isNewEmail));
    }
  }

  function describeSavingError(): string | null {
    // Requests run in order and `members` is reloaded afterwards, so the first new address failed.
    const failedRequest = saving.variables?.find(request => isNewEmail(request.email));
    return failedRequest && getErrorStatus(saving.error) === STATUS_BY_ERROR_CODE.not_found
      ? t('share.unknownEmail', { email: failedRequest.email })
      : saving.error && describeRequestError(saving.error, t);
  }

  return {
    emailText,
    role,
    errorMessage: validationMessage ?? describeSavingError(),
    canSubmit: hasNetwork,
    isSubmitting: saving.isPending,
    changeEmailText,
    changeRole,
    submitForm,
  };
}
