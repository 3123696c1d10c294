import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldMessageProps {
  hint?: string;
  errorMessage?: string | null;
}

/** The line below a field: its error, or otherwise its hint. */
export function FieldMessage({ hint, errorMessage }: FieldMessageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(errorMessage);

  if (!errorMessage) {
    return (
      <Text variant="footnote" color="foregroundSubtle" style={styles.text}>
        {hint}
      </Text>
    );
  }
  return (
    <View role="alert" accessible style={styles.error}>
      <Icon name="error-filled" size={18} color="error" />
      <Text variant="footnote" weight="medium" color="error" style={styles.text}>
        {errorMessage}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  error: { flexShrink: 1, flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
}));
