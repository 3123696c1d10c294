import type {
  DrawCommand,
  ImageCommand,
  PathCommand,
  Placement,
  TextCommand,
} from '@inkhall/core/drawing/types';
import type { Size } from '@inkhall/core/geometry/types';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Image, Path, Svg, Text, TSpan } from 'react-native-svg';
import { getSvgFontProps } from '../../../shared/theme/getSvgFontProps';

type Matrix = [number, number, number, number, number, number];

/** A phone wraps a line that exceeds its `inlineSize`, and system fonts may be wider than measured. */
const SPARE_WIDTH_RATIO = 1.5;
/** iOS holds each line as a bitmap of its laid-out size, so larger text is scaled up from this. */
const MAX_LAYOUT_FONT_SIZE = 64;
/** Latin, Greek, Cyrillic, punctuation and CJK ideographs. */
const UNSHAPED_TEXT_PATTERN = /^[ -\u02FF\u0370-\u0482\u2010-\u2027\u3001-\u3011\u4E00-\u9FFF]*$/;
const RIGHT_TO_LEFT_PATTERN = /[\u05D0-\u08C9]/;
/** The spaces that SVG would collapse. */
const COLLAPSIBLE_SPACES_PATTERN = /^ +| {2,}/g;

function getMatrix({ x, y, rotation }: Placement, scale = 1): Matrix {
  const cosine = Math.cos(rotation) * scale;
  const sine = Math.sin(rotation) * scale;
  return [cosine, sine, -sine, cosine, x, y];
}

function prepareLine(text: string): string {
  const line = text.replace(COLLAPSIBLE_SPACES_PATTERN, spaces => '\u00A0'.repeat(spaces.length));
  // Android aligns a right-to-left paragraph to the far end of `inlineSize`, so the line is
  // isolated (U+2068 to U+2069) inside a left-to-right one (U+200E).
  return RIGHT_TO_LEFT_PATTERN.test(line) ? `\u200E\u2068${line}\u2069` : line;
}

/** Each variant has its own key, because iOS never clears a removed transform or dash pattern. */
function renderPath({ data, paint, placement }: PathCommand): ReactElement {
  const { color, opacity, strokeWidth, dashPattern } = paint;
  if (strokeWidth === undefined) {
    const transform = placement && getMatrix(placement, placement.scale);
    return (
      <Path
        key={placement ? 'placedFill' : 'fill'}
        d={data}
        fill={color}
        fillOpacity={opacity}
        transform={transform}
      />
    );
  }
  return (
    <Path
      key={dashPattern ? 'dashedStroke' : 'stroke'}
      d={data}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function renderText({
  text,
  placement,
  width,
  fontFamily,
  fontSize,
  color,
}: TextCommand): ReactElement {
  const scale = Math.max(fontSize / MAX_LAYOUT_FONT_SIZE, 1);
  // With `inlineSize` on the span, the phone's own text engine shapes joined scripts and emoji.
  // Without it the glyphs are drawn as outlines, which stay sharp when they are scaled.
  const isOutlined = scale > 1 && UNSHAPED_TEXT_PATTERN.test(text);
  const inlineSize = isOutlined ? undefined : (width * SPARE_WIDTH_RATIO + fontSize) / scale;
  const spanProps = { style: { inlineSize } };
  return (
    <Text
      transform={getMatrix(placement, scale)}
      {...getSvgFontProps(fontFamily)}
      fontSize={fontSize / scale}
      fill={color}
    >
      <TSpan {...spanProps}>{prepareLine(text)}</TSpan>
    </Text>
  );
}

function renderImage({ uri, placement, width, height }: ImageCommand): ReactElement {
  // iOS leaks the previous bitmap when the source of a mounted image changes.
  return (
    <Image
      key={uri}
      href={{ uri }}
      transform={getMatrix(placement)}
      width={width}
      height={height}
    />
  );
}

const CommandView = memo(({ command }: { command: DrawCommand }): ReactElement => {
  switch (command.kind) {
    case 'path':
      return renderPath(command);
    case 'text':
      return renderText(command);
    case 'image':
      return renderImage(command);
  }
}, isEqual);

interface DrawingViewProps extends Size {
  commands: DrawCommand[];
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One `Svg`, which on a phone is one bitmap. */
export const DrawingView = memo(({ commands, ...svgProps }: DrawingViewProps): ReactElement => {
  return (
    <Svg {...svgProps}>
      {commands.map((command, index) => (
        <CommandView key={index} command={command} />
      ))}
    </Svg>
  );
});
