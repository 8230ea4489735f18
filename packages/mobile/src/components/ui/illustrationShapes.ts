// The drawings behind `Illustration`, as paths on a 200 by 150 canvas.

import { BRAND_MARK_PATH, type ColorName } from '../../theme';

export interface Shape {
  path: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashes?: string;
  transform?: string;
}

function buildCircle(x: number, y: number, r: number): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

function buildBox(x: number, y: number, width: number, height: number, r: number): string {
  const arc = `a${r} ${r} 0 0 1`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${arc} ${r} ${r}v${down}${arc} ${-r} ${r}h${-across}${arc} ${-r} ${-r}v${-down}${arc} ${r} ${-r}Z`;
}

const drawFill = (path: string, fill: ColorName): Shape => ({ path, fill });
const drawPaper = (path: string): Shape => ({
  path,
  fill: 'card',
  stroke: 'text',
  strokeWidth: 2.5,
});
const drawLine = (path: string, stroke: ColorName, strokeWidth = 4): Shape => ({
  path,
  stroke,
  strokeWidth,
});

function drawBadge(x: number, y: number, glyph: string, fill: ColorName = 'accentFill'): Shape[] {
  const transform = `translate(${x} ${y})`;
  return [
    { path: buildCircle(0, 0, 17), fill, stroke: 'card', strokeWidth: 3, transform },
    { ...drawLine(glyph, 'onFill', 3.5), transform },
  ];
}

const CHECK_GLYPH = 'M-7 0l5 5 9-10';
const PLUS_GLYPH = 'M-7 0h14M0-7v14';
const STAR_PATH = 'M0-20 6-7 20-5 10 5 12 19 0 12-12 19-10 5-20-5-6-7Z';
const PIN_PATH = 'M0 0c-9-10-14-16-14-23a14 14 0 0 1 28 0c0 7-5 13-14 23Z';

export const BACKDROP_SHAPES: Shape[] = [
  drawFill(buildCircle(100, 76, 66), 'accentTint'),
  drawFill(
    buildCircle(22, 50, 4) + buildCircle(180, 98, 3) + buildCircle(170, 24, 5),
    'accentHalo',
  ),
];

export const ILLUSTRATION_SHAPES = {
  shuttle: [
    drawFill(
      buildBox(52, 34, 20, 40, 3) + buildBox(112, 26, 18, 48, 3) + buildBox(134, 42, 16, 32, 3),
      'accentHalo',
    ),
    drawFill('M76 70V50c0-10 10-13 16-22 6 9 16 12 16 22v20Z', 'accentHalo'),
    drawLine('M14 124h172', 'text', 2.5),
    drawPaper(
      'M62 58h92a10 10 0 0 1 10 10v39a6 6 0 0 1-6 6H36a6 6 0 0 1-6-6V95c0-4 2-7 5-10l16-22c3-4 6-5 11-5Z',
    ),
    drawFill('M31.3 96h131.4v7H31.3Z', 'accentFill'),
    drawFill(
      `M60 66h14v20H45Z${buildBox(81, 66, 22, 20, 3)}${buildBox(108, 66, 22, 20, 3)}${buildBox(135, 66, 22, 20, 3)}`,
      'accent',
    ),
    drawFill(buildBox(32, 89, 8, 5, 2), 'star'),
    {
      path: buildCircle(60, 112, 11) + buildCircle(136, 112, 11),
      fill: 'heroEnd',
      stroke: 'text',
      strokeWidth: 2.5,
    },
    drawFill(buildCircle(60, 112, 4) + buildCircle(136, 112, 4), 'onFill'),
    drawLine('M172 72h14M172 82h20', 'accent', 2.5),
  ],
  seat: [
    { path: BRAND_MARK_PATH, fill: 'accentFill', transform: 'translate(47 22) scale(2.2)' },
    drawLine('M56 120h88', 'text', 2.5),
    ...drawBadge(146, 46, CHECK_GLYPH, 'successFill'),
  ],
  requests: [
    drawPaper(buildBox(62, 28, 76, 98, 10)),
    drawFill(buildBox(84, 20, 32, 15, 6), 'accentFill'),
    drawFill(buildCircle(121, 56, 5) + buildCircle(121, 78, 5), 'accent'),
    drawLine(buildCircle(121, 100, 4), 'textDisabled', 2),
    drawLine('M108 56H78M108 78H86M108 100H90', 'textDisabled'),
    ...drawBadge(62, 112, PLUS_GLYPH),
  ],
  calendar: [
    drawPaper(buildBox(52, 36, 96, 84, 10)),
    { ...drawPaper('M62 36h76a10 10 0 0 1 10 10v12H52V46a10 10 0 0 1 10-10Z'), fill: 'accentFill' },
    drawLine('M76 28v14M124 28v14', 'text'),
    drawLine('M68 76h4M88 76h4M128 76h4M68 100h4M88 100h4M108 100h4', 'textDisabled', 8),
    drawFill(buildCircle(110, 76, 8), 'accent'),
    ...drawBadge(146, 112, 'M0-8v8l6 4'),
  ],
  notifications: [
    drawFill(buildCircle(100, 112, 12), 'accentFill'),
    drawPaper(
      'M100 34c18 0 29 13 29 31 0 20 5 26 11 34 3 4 1 9-5 9H65c-6 0-8-5-5-9 6-8 11-14 11-34 0-18 11-31 29-31Z',
    ),
    drawLine('M100 26v7', 'text'),
    drawLine('M56 62c0-10 4-18 10-24M83 64c0-8 4-14 10-17', 'accent', 3),
    ...drawBadge(134, 46, CHECK_GLYPH),
  ],
  chat: [
    drawPaper('M82 32h62a12 12 0 0 1 12 12v46l-14-12H82a12 12 0 0 1-12-12V44a12 12 0 0 1 12-12Z'),
    drawLine('M140 48H88M140 61h-30', 'textDisabled'),
    drawFill(
      'M56 72h56a12 12 0 0 1 12 12v18a12 12 0 0 1-12 12H58l-14 12V84a12 12 0 0 1 12-12Z',
      'accentFill',
    ),
    drawLine('M68 93h.1M84 93h.1M100 93h.1', 'onFill', 8),
  ],
  search: [
    drawPaper(buildBox(62, 28, 80, 92, 10)),
    drawLine('M126 48H80M126 64h-22M126 80h-12', 'textDisabled'),
    drawLine('M66 106l-18 18', 'text', 8),
    { path: buildCircle(82, 90, 23), fill: 'card', stroke: 'accent', strokeWidth: 6 },
    drawLine('M70 88c1-6 5-10 11-10', 'accent', 3),
  ],
  payment: [
    { ...drawFill(buildBox(52, 34, 100, 62, 10), 'accentFill'), transform: 'rotate(-9 100 70)' },
    drawPaper(buildBox(46, 54, 104, 64, 10)),
    drawFill(buildBox(120, 68, 18, 14, 3), 'star'),
    drawLine('M136 100h-14M112 100H98M88 100H74', 'textDisabled'),
    ...drawBadge(50, 112, CHECK_GLYPH),
  ],
  shield: [
    drawPaper(
      'M100 24c14 10 27 14 42 15v34c0 26-17 44-42 55-25-11-42-29-42-55V39c15-1 28-5 42-15Z',
    ),
    drawFill(
      'M100 38c10 6 19 10 30 11v24c0 19-12 32-30 41-18-9-30-22-30-41V49c11-1 20-5 30-11Z',
      'accentFill',
    ),
    drawLine('M86 76l10 10 19-21', 'onFill', 5),
  ],
  route: [
    drawPaper('M44 52l37-10 38 10 37-10v70l-37 10-38-10-37 10Z'),
    drawLine('M81 44v66M119 54v66', 'border', 2),
    { ...drawLine('M138 98c-22 10-22-12-40-8s-24 2-28-12', 'accent', 3.5), dashes: '1 8' },
    drawFill(buildCircle(139, 97, 6), 'text'),
    { ...drawFill(PIN_PATH, 'accentFill'), transform: 'translate(70 74) scale(1.3)' },
    drawFill(buildCircle(70, 44, 7), 'onFill'),
  ],
  people: [
    drawPaper(`${buildCircle(62, 66, 12)}M38 112c0-16 9-26 24-26s24 10 24 26Z`),
    drawPaper(`${buildCircle(138, 66, 12)}M114 112c0-16 9-26 24-26s24 10 24 26Z`),
    drawFill(`${buildCircle(100, 56, 18)}M66 120c0-24 13-39 34-39s34 15 34 39Z`, 'accentFill'),
  ],
  star: [
    { ...drawPaper(STAR_PATH), transform: 'translate(50 92) rotate(-14) scale(0.9)' },
    { ...drawPaper(STAR_PATH), transform: 'translate(150 92) rotate(14) scale(0.9)' },
    {
      path: STAR_PATH,
      fill: 'star',
      stroke: 'star',
      strokeWidth: 3,
      transform: 'translate(100 70) scale(1.6)',
    },
    drawLine('M78 120h44', 'accent'),
  ],
  offline: [
    drawPaper('M66 106a23 23 0 0 1-3-46 34 34 0 0 1 66-6 26 26 0 0 1 5 52Z'),
    drawLine('M78 76a30 30 0 0 1 40 0M88 86a16 16 0 0 1 20 0M98 95h.1', 'textDisabled'),
    ...drawBadge(142, 104, 'M-6-6 6 6M6-6-6 6'),
  ],
  error: [
    drawPaper('M93 32c2-6 12-6 14 0l27 82H66Z'),
    drawFill('M87.5 53h25l5.5 17H82ZM77 85h46l5.5 17h-57Z', 'star'),
    drawPaper(buildBox(54, 112, 92, 11, 5)),
    ...drawBadge(142, 52, 'M0-8v9M0 8v.1', 'dangerFill'),
  ],
} satisfies Record<string, Shape[]>;
