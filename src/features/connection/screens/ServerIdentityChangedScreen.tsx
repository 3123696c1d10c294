import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { ChangeServerButton, type ChangeServerProps } from '../components/ChangeServerButton';
import { FormScreen } from '../components/FormScreen';
import { SavedIdentityCard } from '../components/SavedIdentityCard';
import { useConnectionState } from '../hooks/useConnection';
import { useServerCheck } from '../hooks/useServerCheck';

export function ServerIdentityChangedScreen({ countPendingOps }: ChangeServerProps): ReactElement {
  const { t } = useTranslation(['connection', 'common']);
  const styles = useStyles();
  const { serverConfig } = useConnectionState();
  const { failure, isChecking, startCheck } = useServerCheck();

  return (
    <FormScreen
      footer={
        <>
          {failure && (
            <Banner
              tone="error"
              icon="error"
              message={t(
                failure === 'pinMismatch' ? 'identity.stillChanged' : `failures.${failure}`,
              )}
            />
          )}
          <Button
            label={t(isChecking ? 'checking' : 'common:tryAgain')}
            isLoading={isChecking}
            onPress={startCheck}
          />
          <ChangeServerButton countPendingOps={countPendingOps} />
        </>
      }
    >
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon name="gpp-maybe" size={36} color="error" />
        </View>
        <Text role="heading" variant="display" align="center">
          {t('identity.title')}
        </Text>
        <Text color="foregroundSubtle" align="center">
          {t('identity.message')}
        </Text>
      </View>
      <View style={styles.details}>
        {serverConfig && <SavedIdentityCard serverConfig={serverConfig} />}
        <View style={styles.advice}>
          <Icon name="info" size={20} color="foregroundSubtle" />
          <Text color="foregroundSubtle" style={styles.adviceText}>
            {t('identity.advice')}
          </Text>
        </View>
      </View>
    </FormScreen>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  iconTile: {
    marginBottom: spacing.xs,
    padding: 14,
    borderRadius: radii.lg,
    backgroundColor: colors.errorContainer,
  },
  details: { flexGrow: 2, gap: spacing.md },
  advice: { flexDirection: 'row', gap: spacing.sm },
  adviceText: { flex: 1 },
}));
