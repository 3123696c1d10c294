import type { IconName } from '@inkhall/core/design/icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, LANGUAGE_NAMES, LANGUAGE_PREFERENCE } from '../../../i18n/languages';
import type { Preference } from '../../../shared/preferences/preferences';
import { usePreference } from '../../../shared/preferences/usePreference';
import { APPEARANCE_PREFERENCE } from '../../../shared/theme/appearance';
import { ListRow } from '../../../shared/ui/ListRow';
import { OptionSheet } from '../../../shared/ui/OptionSheet';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('settings');
  const systemOption = {
    value: 'system',
    label: t('system.label'),
    description: t('system.description'),
  } as const;
  return (
    <>
      <PreferenceRow
        icon="contrast"
        label={t('appearance.label')}
        preference={APPEARANCE_PREFERENCE}
        options={[
          { ...systemOption, icon: 'smartphone' },
          { value: 'light', icon: 'light-mode', label: t('appearance.light') },
          { value: 'dark', icon: 'dark-mode', label: t('appearance.dark') },
        ]}
      />
      <PreferenceRow
        icon="language"
        label={t('language')}
        preference={LANGUAGE_PREFERENCE}
        options={[
          systemOption,
          ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
      />
    </>
  );
}

interface PreferenceRowProps<Value> {
  icon: IconName;
  label: string;
  preference: Preference<Value>;
  options: { value: Value; label: string; description?: string; icon?: IconName }[];
}

function PreferenceRow<Value>({
  icon,
  label,
  preference,
  options,
}: PreferenceRowProps<Value>): ReactElement {
  const [value, setValue] = usePreference(preference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </>
  );
}
