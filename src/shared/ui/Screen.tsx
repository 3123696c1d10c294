import type { ColorToken } from '@inkhall/core/design/themeColors';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeProvider';

const ALL_EDGES: Edge[] = ['top', 'right', 'bottom', 'left'];

interface ScreenProps {
  children: ReactNode;
  /** The edges at which the content stays inside the safe area. */
  edges?: Edge[];
  background?: ColorToken;
}

/**
 * The root of a full-window screen. It pads for the keyboard on both platforms, because
 * an edge-to-edge Android window does not resize.
 */
export function Screen({
  children,
  edges = ALL_EDGES,
  background = 'screenBackground',
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const getPadding = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  const safeAreaPadding = {
    paddingTop: getPadding('top'),
    paddingRight: getPadding('right'),
    paddingBottom: getPadding('bottom'),
    paddingLeft: getPadding('left'),
  };

  return (
    <View style={[styles.fill, safeAreaPadding, { backgroundColor: colors[background] }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
