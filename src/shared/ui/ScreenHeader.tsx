import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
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
  // An enlarged text action does not fit beside a centred title, and would wrap inside a word.
  const isCentered = useWindowDimensions().fontScale <= 1 || !hasTextAction;
  const centeredTitleStyle = hasTextAction ? styles.narrowTitle : styles.wideTitle;
  return (
    <View style={styles.header}>
      <View style={[styles.leading, isCentered && styles.fill]}>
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
        style={[styles.title, isCentered ? centeredTitleStyle : styles.flexibleTitle]}
      >
        {title}
      </Text>
      <View style={[styles.trailing, isCentered && styles.fill]}>
        {trailingAction ? (
          <Button variant="link" isCompact {...trailingAction} style={styles.trailingButton} />
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flex: 1 },
  leading: { alignItems: 'flex-start' },
  leadingButton: { paddingRight: 0 },
  title: { marginVertical: spacing.xs },
  flexibleTitle: { flex: 1, marginHorizontal: spacing.sm },
  wideTitle: { maxWidth: '70%' },
  narrowTitle: { maxWidth: '44%' },
  trailing: { alignItems: 'flex-end' },
  trailingButton: { paddingLeft: 0 },
}));
