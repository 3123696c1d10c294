import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsKeyboardVisible } from '../../../shared/hooks/useIsKeyboardVisible';
import { usePlatform } from '../../../shared/platform/PlatformContext';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { AppWordmark } from '../../../shared/ui/AppLogo';
import { Button } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { TextField } from '../../../shared/ui/TextField';
import { FormScreen } from '../components/FormScreen';
import { WhiteboardIllustration } from '../components/WhiteboardIllustration';
import { useServerSetup } from '../hooks/useServerSetup';

interface ServerSetupScreenProps {
  initialAddress?: string;
}

export function ServerSetupScreen({ initialAddress = '' }: ServerSetupScreenProps): ReactElement {
  const { t } = useTranslation(['connection', 'common']);
  const styles = useStyles();
  const { appVersion } = usePlatform();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { address, failure, isConnecting, changeAddress, submitAddress } =
    useServerSetup(initialAddress);

  return (
    <FormScreen
      footer={
        <Text variant="footnote" color="foregroundSubtle" align="center">
          {t('common:version', { version: appVersion })}
        </Text>
      }
    >
      {!isKeyboardVisible && (
        <>
          <AppWordmark />
          <WhiteboardIllustration />
        </>
      )}
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {t('setup.title')}
        </Text>
        <Text color="foregroundSubtle">{t('setup.subtitle')}</Text>
      </View>
      <TextField
        label={t('setup.addressLabel')}
        placeholder={t('setup.addressPlaceholder')}
        hint={t('setup.addressHint')}
        errorMessage={failure && t(`failures.${failure}`)}
        icon={failure === 'insecureAddress' ? 'lock-open' : 'lock'}
        isClearable={failure !== null}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        inputMode="url"
        textContentType="URL"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t(isConnecting ? 'setup.connecting' : 'setup.connect')}
        isLoading={isConnecting}
        onPress={submitAddress}
      />
    </FormScreen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs },
}));
