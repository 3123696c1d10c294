import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { MIN_TOUCH_TARGET } from '../../../shared/theme/tokens';
import { ActionSheet, type SheetAction } from '../../../shared/ui/ActionSheet';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { AssignableRole } from '../types';

const ROLE_OPTIONS = [
  { role: 'editor', icon: 'edit' },
  { role: 'viewer', icon: 'visibility' },
] as const;

interface RoleSelectProps {
  /** The title of the sheet, and the start of the button's accessibility label. */
  title: string;
  value: AssignableRole;
  onChange: (role: AssignableRole) => void;
  /** Listed below the roles. */
  extraActions?: SheetAction[];
}

/** A button that shows a role, with the sheet in which the owner changes it. */
export function RoleSelect({
  title,
  value,
  onChange,
  extraActions = [],
}: RoleSelectProps): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const roleActions = ROLE_OPTIONS.map(({ role, icon }) => ({
    icon,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
    isChecked: role === value,
    onPress: () => onChange(role),
  }));

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${t(`common:roles.${value}`)}`}
        onPress={openSheet}
        style={styles.button}
      >
        <Text weight="medium">{t(`common:roles.${value}`)}</Text>
        <Icon name="keyboard-arrow-down" size={20} color="foregroundSubtle" />
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={title}
        actions={[...roleActions, ...extraActions]}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
}));
