import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { TEMPLATE_NAMES, type TemplateName } from '../templates/templates';
import { TemplateIllustration } from './TemplateIllustration';

/** Above this font scale a template's name no longer fits half of a phone's width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.15;

interface TemplatePickerProps {
  value: TemplateName;
  onChange: (templateName: TemplateName) => void;
}

export function TemplatePicker({ value, onChange }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation('projects');
  const styles = useStyles();
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.picker}>
      <Text variant="label">{t('create.template')}</Text>
      <View role="radiogroup" aria-label={t('create.template')} style={styles.grid}>
        {TEMPLATE_NAMES.map(templateName => {
          const isChecked = templateName === value;
          const label = t(`templates.${templateName}.name`);
          return (
            <Touchable
              key={templateName}
              role="radio"
              aria-label={label}
              aria-checked={isChecked}
              onPress={() => onChange(templateName)}
              style={[styles.card, isSingleColumn && styles.fullWidthCard]}
            >
              <View aria-hidden style={styles.illustration}>
                <TemplateIllustration templateName={templateName} />
              </View>
              <View style={styles.caption}>
                <Text
                  variant="label"
                  weight={isChecked ? 'semiBold' : 'medium'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </Text>
                {isChecked && <Icon name="check-circle-filled" size={20} color="primary" />}
              </View>
              <View style={[styles.outline, isChecked && styles.checkedOutline]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  picker: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, flexBasis: '40%', overflow: 'hidden', borderRadius: radii.md },
  fullWidthCard: { flexBasis: '100%' },
  illustration: {
    height: 97,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.canvasBackground,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  // An overlay, so that the wider border of the checked card does not move its content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
  },
  checkedOutline: { borderWidth: 2, borderColor: colors.primary },
}));
