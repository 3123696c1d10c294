import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { TextField } from '../../../shared/ui/TextField';
import { useSignInForm } from '../hooks/useSignInForm';

export function PasswordSignInForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const form = useSignInForm(initialEmail);
  const passwordInputRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View style={styles.form}>
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        errorMessage={form.emailError}
        value={form.values.email}
        onChangeText={email => form.changeValues({ email })}
        onSubmitEditing={() => passwordInputRef.current?.focus()}
        submitBehavior="submit"
        enterKeyHint="next"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        ref={passwordInputRef}
        label={t('signIn.passwordLabel')}
        errorMessage={form.passwordError}
        value={form.values.password}
        onChangeText={password => form.changeValues({ password })}
        onSubmitEditing={form.submitForm}
        enterKeyHint="go"
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'visibility-off' : 'visibility'}
            iconSize={22}
            color="foregroundSubtle"
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {form.formError !== null && <Banner tone="error" icon="error" message={form.formError} />}
      <Button
        label={t(form.isSubmitting ? 'signIn.submitting' : 'signIn.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.submitButton}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  form: { gap: spacing.md },
  submitButton: { marginTop: spacing.lg - spacing.md },
}));
