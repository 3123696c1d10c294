import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';

/** The surface of controls that float above the canvas. */
export function FloatingPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = makeStyles(({ colors, radii, floatingShadow }) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.floatingBackground,
    boxShadow: floatingShadow,
  },
}));
