import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Text } from './Text';

/** Starts a group of ListRows and draws its top divider. Without `title` it is only a gap. */
export function SectionHeader({ title }: { title?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {title !== undefined && (
        <Text role="heading" variant="footnote" weight="semiBold" color="foregroundSubtle">
          {title}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
