import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../shared/ui/Banner';
import { useConnectionState } from '../hooks/useConnection';
import { useServerCheck } from '../hooks/useServerCheck';

/** Says why a signed-in app refuses its server, for example after an incompatible upgrade. */
export function ServerBlockedBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation(['connection', 'common']);
  const { blockReason } = useConnectionState();
  const { isChecking, startCheck } = useServerCheck();
  if (blockReason === null) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="error"
      message={t(`failures.${blockReason}`)}
      actions={[{ label: t(isChecking ? 'checking' : 'common:retry'), onPress: startCheck }]}
      style={style}
    />
  );
}
