import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '../../../shared/ui/StatusView';
import { TextField } from '../../../shared/ui/TextField';

interface PasswordFormProps {
  /** Whether the previous password was wrong. */
  isRetry: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordForm({ isRetry, onSubmit }: PasswordFormProps): ReactElement {
  const { t } = useTranslation('documents');
  const [password, setPassword] = useState('');
  const isEmpty = password === '';

  function handleSubmit(): void {
    if (!isEmpty) {
      onSubmit(password);
    }
  }

  return (
    <StatusView
      icon="lock"
      tone="info"
      title={t('password.title')}
      message={t('password.message')}
      action={{ label: t('password.submit'), isDisabled: isEmpty, onPress: handleSubmit }}
    >
      <TextField
        label={t('password.label')}
        value={password}
        errorMessage={isRetry && isEmpty ? t('password.incorrect') : null}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
    </StatusView>
  );
}
