import { INK_COLORS, NOTE_COLORS, NOTE_TEXT_COLOR } from '@inkhall/core/design/palettes';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import type { TemplateName } from '../templates/templates';
import { DotGrid } from './DotGrid';

const SVG_PROPS = { width: '100%', height: '100%', viewBox: '0 0 148 96' };

const RETROSPECTIVE_COLUMNS = [
  { x: 9, color: NOTE_COLORS.green, noteCount: 4 },
  { x: 53, color: NOTE_COLORS.pink, noteCount: 3 },
  { x: 97, color: NOTE_COLORS.blue, noteCount: 2 },
];

const KANBAN_COLUMNS = [
  { x: 9, color: NOTE_COLORS.yellow, tiltsDegrees: [0, 0, 0, 0] },
  { x: 53, color: NOTE_COLORS.blue, tiltsDegrees: [0, -6] },
  { x: 97, color: NOTE_COLORS.green, tiltsDegrees: [0, 0, 0] },
];

const BRAINSTORM_NOTES = [
  { x: 23, y: 9, color: NOTE_COLORS.yellow, tiltDegrees: -4 },
  { x: 13, y: 38, color: NOTE_COLORS.orange, tiltDegrees: 2 },
  { x: 26, y: 67, color: NOTE_COLORS.blue, tiltDegrees: 3 },
  { x: 106, y: 8, color: NOTE_COLORS.pink, tiltDegrees: 4 },
  { x: 115, y: 38, color: NOTE_COLORS.purple, tiltDegrees: -2 },
  { x: 103, y: 68, color: NOTE_COLORS.green, tiltDegrees: -3 },
];
const BRAINSTORM_CONNECTORS_PATH =
  'M43 21q8 2 15 20M33 48h23M46 76q7-3 12-21M106 20q-9 2-16 21M115 48H92M103 77q-8-4-13-22';

interface MiniatureNoteProps {
  x: number;
  y: number;
  width: number;
  height: number;
  color: string;
  tiltDegrees: number;
}

function MiniatureNote({
  x,
  y,
  width,
  height,
  color,
  tiltDegrees,
}: MiniatureNoteProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${tiltDegrees} ${width / 2} ${height / 2})`}>
      <Rect width={width} height={height} rx={1.5} fill={color} />
      <Path
        d={`M4 4.5h${width - 9}M4 8h${(width - 9) * 0.6}`}
        stroke={NOTE_TEXT_COLOR}
        strokeOpacity={0.45}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </G>
  );
}

interface MiniatureColumnProps {
  x: number;
  y: number;
  height: number;
  children: ReactNode;
}

function MiniatureColumn({ x, y, height, children }: MiniatureColumnProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={42}
        height={height}
        rx={2.5}
        fill={colors.panelBackground}
        stroke={colors.divider}
        strokeWidth={0.7}
      />
      <Path d="M5 6h16" stroke={colors.foregroundSubtle} strokeWidth={2.4} strokeLinecap="round" />
      {children}
    </G>
  );
}

function RetrospectiveIllustration(): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      {RETROSPECTIVE_COLUMNS.map(({ x, color, noteCount }) => (
        <MiniatureColumn key={color} x={x} y={16} height={64}>
          {Array.from({ length: noteCount }, (_, index) => (
            <MiniatureNote
              key={index}
              x={3.5 + (index % 2) * 18.5}
              y={13 + Math.floor(index / 2) * 21}
              width={16.5}
              height={17}
              color={color}
              tiltDegrees={index % 2 === 0 ? 2 : -2}
            />
          ))}
        </MiniatureColumn>
      ))}
    </Svg>
  );
}

function KanbanIllustration(): ReactElement {
  return (
    <Svg {...SVG_PROPS}>
      {KANBAN_COLUMNS.map(({ x, color, tiltsDegrees }) => (
        <MiniatureColumn key={color} x={x} y={8} height={80}>
          {tiltsDegrees.map((tiltDegrees, index) => (
            <MiniatureNote
              key={index}
              x={4.5}
              y={11.5 + index * 16.5}
              width={33}
              height={13.5}
              color={color}
              tiltDegrees={tiltDegrees}
            />
          ))}
        </MiniatureColumn>
      ))}
    </Svg>
  );
}

function BrainstormIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg {...SVG_PROPS}>
      <Path d={BRAINSTORM_CONNECTORS_PATH} fill="none" stroke={colors.foregroundSubtle} />
      <Ellipse cx={74} cy={48} rx={19} ry={12} fill={INK_COLORS.purple} />
      <Path d="M65 46h18M68 51h12" stroke={colors.onSolid} strokeWidth={2} strokeLinecap="round" />
      {BRAINSTORM_NOTES.map(note => (
        <MiniatureNote key={note.color} {...note} width={20} height={20} />
      ))}
    </Svg>
  );
}

const ILLUSTRATIONS: Record<TemplateName, ComponentType> = {
  blank: DotGrid,
  retrospective: RetrospectiveIllustration,
  kanban: KanbanIllustration,
  brainstorm: BrainstormIllustration,
};

/** A picture of a template in use. It fills its parent. */
export function TemplateIllustration({
  templateName,
}: {
  templateName: TemplateName;
}): ReactElement {
  const Illustration = ILLUSTRATIONS[templateName];
  return <Illustration />;
}
