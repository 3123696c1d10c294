import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/TextField';
import type { AddMemberFormState } from '../hooks/useAddMemberForm';
import { RoleSelect } from './RoleSelect';

export function AddMemberForm({ form }: { form: AddMemberFormState }): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  return (
    <View style={styles.form}>
      <TextField
        label={t('share.emailLabel')}
        placeholder={t('share.emailPlaceholder')}
        value={form.emailText}
        onChangeText={form.changeEmailText}
        onSubmitEditing={form.submitForm}
        errorMessage={form.errorMessage}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <RoleSelect
            title={t('share.newMemberRole')}
            value={form.role}
            onChange={form.changeRole}
          />
        }
      />
      <Button
        label={t('share.add')}
        isDisabled={!form.canSubmit}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  form: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
}));
