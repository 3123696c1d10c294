import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { CONTROL_HEIGHT } from '../theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderAction {
  label: string;
  onPress: () => void;
}

export interface ScreenHeaderProps {
  title: string;
  /** Keeps the title on one line and shortens its middle, which suits a file name. */
  isTitleTruncated?: boolean;
  onBack?: () => void;
  leadingAction?: HeaderAction;
  trailingAction?: HeaderAction;
  /** Takes the place of `trailingAction`. */
  trailing?: ReactNode;
}

/** The compact centred header of screens and sheets. */
export function ScreenHeader({
  title,
  isTitleTruncated = false,
  onBack,
  leadingAction,
  trailingAction,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTextAction = leadingAction !== undefined || trailingAction !== undefined;
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {onBack && (
          <IconButton icon="arrow-back-ios-new" iconSize={20} label={t('back')} onPress={onBack} />
        )}
        {leadingAction && (
          <Button variant="link" isCompact {...leadingAction} style={styles.leadingButton} />
        )}
      </View>
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={isTitleTruncated ? 1 : 2}
        ellipsizeMode={isTitleTruncated ? 'middle' : 'tail'}
        style={hasTextAction ? styles.narrowTitle : styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>
        {trailingAction ? (
          <Button variant="link" isCompact {...trailingAction} style={styles.trailingButton} />
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  leadingButton: { paddingRight: 0 },
  title: { maxWidth: '70%' },
  narrowTitle: { maxWidth: '44%' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  trailingButton: { paddingLeft: 0 },
}));
