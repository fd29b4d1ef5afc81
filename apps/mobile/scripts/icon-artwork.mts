// The mark is the hiragana つ of つくば, drawn as a bus route between two stops, over timetable
// cells. Every drawing uses a 1024 by 1024 view box.

const ACCENT = '#6132D4';
const LIGHT_ACCENT = '#8250DF';
const DARK_ACCENT = '#B49BFF';
const AMBER = '#FFCF5C';

const ROUTE_PATH =
  'M238 392C366 352 480 318 590 318C720 318 792 388 792 484C792 618 654 690 430 706';
const STOPS = ['cx="238" cy="392"', 'cx="430" cy="706"'];

// Column, first row and row count of each timetable cell.
const CELLS = [
  [0, 0, 1],
  [0, 2, 2],
  [1, 0, 2],
  [1, 3, 1],
  [2, 1, 2],
  [3, 0, 1],
  [3, 2, 2],
] as const;
const CELL_PITCH = 256;
const CELL_MARGIN = 12;

function drawMark(startColor: string, endColor: string, scale: number): string {
  return `
    <linearGradient id="route" x1="0" y1="0.3" x2="0" y2="1">
      <stop offset="0.15" stop-color="${startColor}"/>
      <stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <mask id="stops" maskUnits="userSpaceOnUse">
      <rect width="1024" height="1024" fill="white"/>
      ${STOPS.map((center) => `<circle ${center} r="38"/>`).join('')}
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-520 -512)">
      <path d="${ROUTE_PATH}" mask="url(#stops)" fill="none" stroke="url(#route)"
        stroke-width="156" stroke-linecap="round"/>
    </g>`;
}

function drawBackground(): string {
  const cells = CELLS.map(
    ([column, row, rowCount]) =>
      `<rect x="${column * CELL_PITCH + CELL_MARGIN}" y="${row * CELL_PITCH + CELL_MARGIN}" rx="52"
        width="${CELL_PITCH - 2 * CELL_MARGIN}" height="${rowCount * CELL_PITCH - 2 * CELL_MARGIN}"/>`,
  );
  return `
    <linearGradient id="background" x2="0.6" y2="1">
      <stop stop-color="${LIGHT_ACCENT}"/>
      <stop offset="0.55" stop-color="${ACCENT}"/>
      <stop offset="1" stop-color="#4A1FB8"/>
    </linearGradient>
    <rect width="1024" height="1024" fill="url(#background)"/>
    <g fill="white" opacity="0.07">${cells.join('')}</g>`;
}

// Android's widget picker shows this picture in place of the real widget.
const WIDGET_PREVIEW = `
  <rect width="1024" height="1024" rx="150" fill="#DEE4F9"/>
  <g fill="#1E306A" font-family="Noto Sans CJK JP, sans-serif" font-weight="700">
    <text x="92" y="170" font-size="72">次の授業・2限</text>
    <text x="92" y="310" font-size="100">線形代数</text>
    <text x="92" y="810" font-size="176">3A204</text>
    <text x="92" y="920" font-size="78">10:10–11:25</text>
  </g>`;

// Android shows only the central 66 of an adaptive icon's 108 units under every mask.
const ADAPTIVE_SCALE = 0.64;

export const ICONS = [
  { name: 'icon', size: 1024, svg: drawBackground() + drawMark('white', AMBER, 1) },
  { name: 'icon-dark', size: 1024, svg: drawMark(DARK_ACCENT, AMBER, 1) },
  { name: 'adaptive-background', size: 432, svg: drawBackground() },
  { name: 'adaptive-foreground', size: 432, svg: drawMark('white', AMBER, ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', size: 432, svg: drawMark('white', 'white', ADAPTIVE_SCALE) },
  { name: 'notification', size: 96, svg: drawMark('white', 'white', 1.3) },
  { name: 'widget-preview', size: 480, svg: WIDGET_PREVIEW },
  { name: 'splash', size: 768, svg: drawMark(ACCENT, LIGHT_ACCENT, 1.1) },
  { name: 'splash-dark', size: 768, svg: drawMark(DARK_ACCENT, AMBER, 1.1) },
];
