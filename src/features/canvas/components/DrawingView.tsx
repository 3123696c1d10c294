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

type Matrix = [number, number, number, number, number, number];

/** A phone wraps a line that exceeds its `inlineSize`, and system fonts may be wider than measured. */
const SPARE_WIDTH_RATIO = 1.5;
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

function renderPath({ data, paint, placement }: PathCommand): ReactElement {
  const { color, opacity, strokeWidth, dashPattern } = paint;
  if (strokeWidth === undefined) {
    const transform = placement && getMatrix(placement, placement.scale);
    return <Path d={data} fill={color} fillOpacity={opacity} transform={transform} />;
  }
  return (
    <Path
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
  // With `inlineSize` on the span, the phone's own text engine shapes joined scripts and emoji.
  const spanProps = { style: { inlineSize: width * SPARE_WIDTH_RATIO + fontSize } };
  return (
    <Text transform={getMatrix(placement)} fontFamily={fontFamily} fontSize={fontSize} fill={color}>
      <TSpan {...spanProps}>{prepareLine(text)}</TSpan>
    </Text>
  );
}

function renderImage({ uri, placement, width, height }: ImageCommand): ReactElement {
  return <Image href={{ uri }} transform={getMatrix(placement)} width={width} height={height} />;
}

const CommandView = memo(function CommandView({ command }: { command: DrawCommand }): ReactElement {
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
export const DrawingView = memo(function DrawingView({
  commands,
  ...svgProps
}: DrawingViewProps): ReactElement {
  return (
    <Svg {...svgProps}>
      {commands.map((command, index) => (
        <CommandView key={index} command={command} />
      ))}
    </Svg>
  );
});
