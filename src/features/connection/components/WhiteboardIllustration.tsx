import {
  CURSOR_COLORS,
  HIGHLIGHTER_COLOR,
  HIGHLIGHTER_OPACITY,
  INK_COLORS,
  NOTE_COLORS,
  NOTE_TEXT_COLOR,
} from '@inkhall/core/design/palettes';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { getSvgFontProps } from '../../../shared/theme/getSvgFontProps';
import { makeStyles } from '../../../shared/theme/makeStyles';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { FONT_FAMILIES } from '../../../shared/theme/tokens';

const NOTE_SIZE = 100;
const NOTE_LINE_HEIGHT = 17;
const GRID_INTERVAL = 20;
const GRID_ROW_COUNT = 20;

/** Rows that a dash pattern turns into dots. They exceed the viewBox, to fill a card of any shape. */
const GRID_PATH = Array.from(
  { length: GRID_ROW_COUNT },
  (_, rowIndex) => `M-233 ${rowIndex * GRID_INTERVAL - 33}h800`,
).join('');
const ARROW_PATH = 'M137 99c14 12 44 10 45-10 0-15-18-15-18 0 1 21 28 24 45 9M196 97l13 1-4 12';
const GREETING_PATH =
  'M36 209l-3 39M34 243c6-18 15-23 15-11l1 13M60 235c12-2 17-9 12-12-8-4-17 13-13 19 4 6 13 2 17-3' +
  'M85 203c-2 15-5 33 1 37M98 204c-2 14-4 32 2 37M119 217c-13 0-17 22-5 22 11 0 15-20 4-22' +
  'M138 198l-3 26M134 235h.5';
const STAR_PATH = 'M24 69l3 8 8 .5-6.5 5.5 2 8-6.5-4.5-7 4.5 2-8-6-5.5 8-.5z';
const SMILE_PATH = 'M62 62v7M73 61v7M54 74c7 14 24 13 29-2';
const CHECK_PATH = 'M66 76l6 7c4-8 9-14 15-19';

interface NoteProps {
  transform: string;
  color: string;
  /** Lines separated by `\n`. */
  text: string;
  children: ReactNode;
}

function Note({ transform, color, text, children }: NoteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect y={2} width={NOTE_SIZE} height={NOTE_SIZE} rx={3} fill={colors.floatingShadow} />
      <Rect width={NOTE_SIZE} height={NOTE_SIZE} rx={3} fill={color} />
      {text.split('\n').map((line, lineIndex) => (
        <Text
          key={line}
          x={10}
          y={23 + lineIndex * NOTE_LINE_HEIGHT}
          {...getSvgFontProps(FONT_FAMILIES.medium)}
          fontSize={13.5}
          fill={NOTE_TEXT_COLOR}
        >
          {line}
        </Text>
      ))}
      {children}
    </G>
  );
}

interface CursorProps {
  transform: string;
  color: string;
  displayName: string;
  labelWidth: number;
}

function Cursor({ transform, color, displayName, labelWidth }: CursorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Path d="M0 0l18 9-8 3-4 8z" fill={color} stroke={colors.onSolid} strokeWidth={1.5} />
      <Rect x={13} y={17} width={labelWidth} height={22} rx={6} fill={color} />
      <Text
        x={13 + labelWidth / 2}
        y={32}
        textAnchor="middle"
        {...getSvgFontProps(FONT_FAMILIES.semiBold)}
        fontSize={12}
        fill={colors.onSolid}
      >
        {displayName}
      </Text>
    </G>
  );
}

/** A decorative board that takes the height which the form leaves free. */
export const WhiteboardIllustration = memo(function WhiteboardIllustrationView(): ReactElement {
  const { t } = useTranslation('connection');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.card}>
      <Svg width="100%" height="100%" viewBox="0 20 342 270" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={2}>
          <Path d={GRID_PATH} stroke={colors.gridDot} strokeDasharray={[0.1, GRID_INTERVAL]} />
          <Note
            transform="translate(20 46) rotate(-6)"
            color={NOTE_COLORS.yellow}
            text={t('illustration.question')}
          >
            <Path d={STAR_PATH} stroke={INK_COLORS.orange} strokeWidth={1.8} />
          </Note>
          <Note
            transform="translate(222 33) rotate(5)"
            color={NOTE_COLORS.blue}
            text={t('illustration.idea')}
          >
            <Path d={SMILE_PATH} stroke={INK_COLORS.blue} strokeWidth={3} />
          </Note>
          <Note
            transform="translate(188 182) rotate(-4) scale(0.96)"
            color={NOTE_COLORS.pink}
            text={t('illustration.plan')}
          >
            <Path d={CHECK_PATH} stroke={INK_COLORS.black} strokeWidth={3} />
          </Note>
          <Path d={ARROW_PATH} stroke={colors.foreground} strokeWidth={2.4} />
          <Path
            d="M37 244q50-8 100-11"
            stroke={HIGHLIGHTER_COLOR}
            strokeOpacity={HIGHLIGHTER_OPACITY}
            strokeWidth={20}
          />
          <Path d={GREETING_PATH} stroke={colors.foreground} strokeWidth={4.2} />
          <Cursor
            transform="translate(110 126)"
            color={CURSOR_COLORS.purple}
            displayName="Priya"
            labelWidth={43}
          />
          <Cursor
            transform="translate(274 186)"
            color={CURSOR_COLORS.teal}
            displayName="Leo"
            labelWidth={35}
          />
        </G>
      </Svg>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radii }) => ({
  card: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 342,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.lg,
    backgroundColor: colors.panelBackground,
  },
}));
