import { MAX_PROJECT_NAME_LENGTH, countCodePoints } from '@inkhall/core/protocol/limits';
import { projectNameSchema } from '@inkhall/core/protocol/projects';
import { useRef, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { TextField } from '../../../shared/ui/TextField';

interface ProjectNameField {
  fieldProps: ComponentProps<typeof TextField>;
  /** Returns the trimmed name. For an invalid name it shows the error, focuses the field and returns null. */
  validateName: () => string | null;
  discardDraft: () => void;
}

/** The state and validation of the Name field. It shows `savedName` until the user types. */
export function useProjectNameField(savedName: string): ProjectNameField {
  const { t } = useTranslation('projects');
  const inputRef = useRef<TextInput>(null);
  const [draftName, setDraftName] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = draftName ?? savedName;
  const nameLength = countCodePoints(name.trim());

  function getErrorMessage(): string | null {
    if (nameLength > MAX_PROJECT_NAME_LENGTH) {
      return t('name.tooLong', { maxLength: MAX_PROJECT_NAME_LENGTH });
    }
    return isSubmitted && nameLength === 0 ? t('name.empty') : null;
  }

  function validateName(): string | null {
    const result = projectNameSchema.safeParse(name);
    if (result.success) {
      return result.data;
    }
    setIsSubmitted(true);
    inputRef.current?.focus();
    return null;
  }

  function discardDraft(): void {
    setDraftName(null);
    setIsSubmitted(false);
  }

  return {
    fieldProps: {
      ref: inputRef,
      label: t('name.label'),
      value: name,
      onChangeText: setDraftName,
      counter: `${nameLength}/${MAX_PROJECT_NAME_LENGTH}`,
      errorMessage: getErrorMessage(),
      isClearable: true,
      autoComplete: 'off',
      enterKeyHint: 'done',
    },
    validateName,
    discardDraft,
  };
}
