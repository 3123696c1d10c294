import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsKeyboardVisible } from '../../../shared/hooks/useIsKeyboardVisible';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { AppLogo } from '../../../shared/ui/AppLogo';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import {
  ChangeServerButton,
  type ChangeServerProps,
} from '../../connection/components/ChangeServerButton';
import { FormScreen } from '../../connection/components/FormScreen';
import { useConnectionState } from '../../connection/hooks/useConnection';
import { formatServerAddress } from '../../connection/service/serverAddress';
import { PasswordSignInForm } from '../components/PasswordSignInForm';
import { useAuthState } from '../hooks/useAuth';

export function SignInScreen({ countPendingOps }: ChangeServerProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { serverConfig } = useConnectionState();
  const { expiredSessionEmail } = useAuthState();

  return (
    <FormScreen footer={<ChangeServerButton countPendingOps={countPendingOps} />}>
      <View style={styles.header}>
        {!isKeyboardVisible && (
          <View style={styles.brand}>
            <AppLogo size={64} />
            <Text role="heading" variant="display" align="center">
              {t('signIn.title')}
            </Text>
          </View>
        )}
        {serverConfig && (
          <View style={styles.serverChip}>
            <Icon name="lock-filled" size={16} color="success" />
            <Text variant="label" weight="medium" style={styles.serverAddress}>
              {formatServerAddress(serverConfig.baseUrl)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.methods}>
        {expiredSessionEmail !== null && (
          <Banner tone="info" icon="info" message={t('signIn.sessionExpired')} />
        )}
        <PasswordSignInForm initialEmail={expiredSessionEmail ?? ''} />
        {Boolean(serverConfig?.ssoUrl) && (
          <>
            <View style={styles.separator}>
              <View style={styles.separatorLine} />
              <Text variant="footnote" color="foregroundSubtle">
                {t('signIn.or')}
              </Text>
              <View style={styles.separatorLine} />
            </View>
            <Button
              variant="secondary"
              icon="key"
              label={t('singleSignOn.action')}
              onPress={() => navigation.navigate('SingleSignOn')}
            />
          </>
        )}
      </View>
    </FormScreen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  brand: { alignItems: 'center', gap: spacing.md },
  serverChip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 16,
    backgroundColor: colors.panelBackground,
  },
  serverAddress: { flexShrink: 1 },
  methods: { flexGrow: 2, gap: spacing.md },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  separatorLine: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
