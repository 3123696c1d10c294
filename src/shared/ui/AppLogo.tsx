import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Text } from './Text';

/** The app icon, with the rounded corners that a launcher gives it. */
export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill="#1261DC" />
      <G transform="rotate(-7 512 512)">
        <Path
          fill="#FFE27A"
          d="M236 188h552a48 48 0 0 1 48 48v444L680 836H236a48 48 0 0 1-48-48V236a48 48 0 0 1 48-48z"
        />
        <Path fill="#FFFFFF" d="M836 680 680 836V728a48 48 0 0 1 48-48z" />
        <Path
          d="M378 394 346 730c36-96 100-164 160-158 66 8 14 110 72 110 44 0 102-62 142-142"
          fill="none"
          stroke="#1B2028"
          strokeWidth={70}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={389} cy={288} r={47} fill="#1261DC" />
      </G>
    </Svg>
  );
}

/** The logo beside the app's name. */
export function AppWordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <AppLogo size={26} />
      <Text variant="title" weight="bold">
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
