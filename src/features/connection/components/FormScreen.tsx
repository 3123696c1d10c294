import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Screen } from '../../../shared/ui/Screen';

const MAX_CONTENT_WIDTH = 440;

interface FormScreenProps {
  children: ReactNode;
  /** Sits at the bottom of the screen, or below `children` when they overflow. */
  footer: ReactNode;
}

/** The scrolling column of the screens that come before the project list. */
export function FormScreen({ children, footer }: FormScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: { marginTop: 'auto', gap: spacing.sm },
}));
