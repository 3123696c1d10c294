import { Platform } from 'react-native';
import type { FontProps } from 'react-native-svg';
import { FONT_FAMILIES } from './tokens';

const WEIGHT_BY_FONT_FAMILY = {
  [FONT_FAMILIES.regular]: '400',
  [FONT_FAMILIES.medium]: '500',
  [FONT_FAMILIES.semiBold]: '600',
  [FONT_FAMILIES.bold]: '700',
};

/** On iOS, react-native-svg picks the face of Inter by `fontWeight`, whichever one `fontFamily` names. */
export function getSvgFontProps(fontFamily: string): FontProps {
  return Platform.OS === 'ios'
    ? { fontFamily, fontWeight: WEIGHT_BY_FONT_FAMILY[fontFamily] }
    : { fontFamily };
}
