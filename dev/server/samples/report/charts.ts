import { PAGE, type ReportPage } from './ReportPage';

const SPRINTS = [
  { label: 'S19', storyPoints: 24, reviewHours: 14 },
  { label: 'S20', storyPoints: 30, reviewHours: 11 },
  { label: 'S21', storyPoints: 26, reviewHours: 12 },
  { label: 'S22', storyPoints: 35, reviewHours: 7 },
  { label: 'S23', storyPoints: 38, reviewHours: 6 },
  { label: 'S24', storyPoints: 50, reviewHours: 3.5 },
];

/** Arcs of a circle of radius 68 about (180, 226): 60%, 25% and 15%. */
const DONUT_SEGMENTS = [
  { path: 'M180 158A68 68 0 1 1 140 281', color: 'blue' },
  { path: 'M140 281A68 68 0 0 1 125 186', color: 'paleBlue' },
  { path: 'M125 186A68 68 0 0 1 180 158', color: 'navy' },
] as const;

const AXIS_Y = 302;
const BAR_WIDTH = 34;
const HEIGHT_PER_STORY_POINT = 3;
const HEIGHT_PER_HOUR = 10;

function getSprintX(sprintIndex: number): number {
  return PAGE.left + ((sprintIndex + 0.5) * (PAGE.right - PAGE.left)) / SPRINTS.length;
}

function drawSprintAxis(page: ReportPage): void {
  page.drawDivider(AXIS_Y);
  SPRINTS.forEach(({ label }, index) => {
    page.drawText(label, {
      x: getSprintX(index),
      y: AXIS_Y + 19,
      size: 12,
      color: 'grey',
      anchor: 'center',
    });
  });
}

export function drawVelocityChart(page: ReportPage): void {
  drawSprintAxis(page);
  SPRINTS.forEach(({ storyPoints }, index) => {
    const x = getSprintX(index);
    const height = storyPoints * HEIGHT_PER_STORY_POINT;
    const bar = { x: x - BAR_WIDTH / 2, y: AXIS_Y - height, width: BAR_WIDTH, height };
    page.fillRectangle(bar, index === SPRINTS.length - 1 ? 'blue' : 'paleBlue');
    page.drawText(String(storyPoints), { x, y: bar.y - 7, weight: 'bold', anchor: 'center' });
  });
}

export function drawEffortChart(page: ReportPage): void {
  DONUT_SEGMENTS.forEach(({ path, color }) => page.strokePath(path, color, 36));
  page.drawText('60%', { x: 180, y: 229, size: 26, weight: 'bold', anchor: 'center' });
  page.drawText('features', { x: 180, y: 247, color: 'grey', anchor: 'center' });
}

export function drawReviewTimeChart(page: ReportPage): void {
  drawSprintAxis(page);
  const points = SPRINTS.map(({ reviewHours }, index) => ({
    label: `${reviewHours} h`,
    x: getSprintX(index),
    y: AXIS_Y - reviewHours * HEIGHT_PER_HOUR,
  }));
  page.strokePath(`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`, 'blue', 4);
  points.forEach(({ label, x, y }) =>
    page.drawText(label, { x: x - 6, y: y - 13, weight: 'bold' }),
  );
}
