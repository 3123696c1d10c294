import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { makeStyles } from '../theme/makeStyles';

/** The second tap of a double tap on the button that opens a modal lands on its scrim. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

interface ScrimProps {
  opacity: SharedValue<number>;
  onPress: () => void;
}

/** Dims the screen behind a sheet or dialog. Screen readers skip it and use Back or the escape gesture. */
export function Scrim({ opacity, onPress }: ScrimProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const [mountTimeMs] = useState(() => performance.now());

  function handlePress(): void {
    if (performance.now() - mountTimeMs >= DOUBLE_TAP_INTERVAL_MS) {
      onPress();
    }
  }

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        importantForAccessibility="no"
        onPress={handlePress}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
