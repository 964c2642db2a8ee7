// Line drawings as SVG paths. `solid` shapes hide the `line` and `accent` strokes behind them, and
// `detail` goes on top.

export const PICTURE_SIZE = 64;

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

function box(x: number, y: number, width: number, height: number, r = 3): string {
  const corner = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  const top = `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
  return `${top}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const dots = (xs: number[], y: number, r: number) => xs.map((x) => circle(x, y, r)).join('');

interface Picture {
  line?: string;
  accent?: string;
  solid: string[];
  detail: string;
}

const CHASSIS = [box(8, 33, 48, 12), dots([19, 45], 46, 7)];
const HUBS = dots([19, 45], 46, 2);

const pictures = {
  car: {
    line: 'M6 53h52M38 26v-9',
    solid: [box(17, 26, 26, 7, 2), ...CHASSIS],
    detail: `${HUBS}M33 14a7 7 0 0 1 10 0M29 10a13 13 0 0 1 18 0`,
  },
  switches: {
    line: 'M28 46h18v-8M13 52v4M22 52v4',
    solid: [box(7, 26, 21, 26), box(42, 32, 8, 7, 1), circle(46, 24, 9)],
    detail: `M17 47v-4l5-8M17 31v2M43 24l3 3 3-3M46 7v3M34 12l2 2M58 12l-2 2`,
  },
  lights: {
    line: 'M55 25c7 0 7 18 0 18M9 43H4',
    solid: [box(9, 19, 46, 12, 2), box(9, 37, 46, 12, 2)],
    detail: `${dots([17, 27, 37, 47], 25, 2)}${dots([17, 27, 37, 47], 43, 2)}M17 14l-2-3M27 13V9M37 13V9M47 14l2-3`,
  },
  motor: {
    line: 'M42 33h13M10 28H5M10 38H5M14 50h24M20 45v5M32 45v5',
    solid: [box(36, 27, 7, 12, 1), box(10, 21, 28, 24, 5)],
    detail: 'M18 28h12M18 33h12M18 38h12M49 21c8-2 10 20 2 24M52 40l-1 5 5 1',
  },
  arm: {
    line: 'M8 55h32M21 46l-7-17M26 44l-7-17M17 24l20-11M20 28l20-11M41 17l6 8',
    solid: [box(14, 46, 20, 9, 2), circle(24, 45, 4), circle(17, 27, 5), circle(39, 15, 4)],
    detail: `M45 36l-3-7 10-7 6 6${box(50, 33, 7, 7, 1)}`,
  },
  gamepad: {
    line: 'M6 53h52M30 28v-7',
    solid: [box(23, 27, 14, 6, 1), box(21, 11, 19, 11), ...CHASSIS],
    detail: `${HUBS}M40 16h6M51 11a9 9 0 0 1 0 10M15 11a9 9 0 0 0 0 10`,
  },
  voice: {
    line: 'M8 30a9 9 0 0 0 18 0M17 39v7M12 46h10M47 49v7',
    solid: [box(13, 17, 8, 17, 4), box(38, 10, 18, 39, 5)],
    detail: `${circle(47, 19, 3)}${circle(47, 29.5, 3)}${circle(47, 40, 3)}M28 19a8 8 0 0 1 0 7M32 16a14 14 0 0 1 0 13`,
  },
  readings: {
    line: 'M11 43v10M17 43v10M23 43v10M34 17v29h24',
    solid: [box(7, 14, 20, 29)],
    detail: 'M12 22h10M12 28h10M12 34h10M38 39l6-10 5 5 8-13',
  },
  wire: {
    line: 'M26 43c10 0 6-6 16-6',
    accent: 'M26 21c10 0 6 6 16 6M26 32h16',
    solid: [box(6, 13, 20, 38), box(42, 21, 16, 22)],
    detail: box(12, 27, 8, 10, 1),
  },
  install: {
    solid: [box(11, 14, 42, 30), box(6, 44, 52, 6, 2)],
    detail: 'M32 20v12M27 28l5 5 5-5M25 38h14',
  },
  upload: {
    accent: 'M16 36v5a6 6 0 0 0 6 6h12',
    solid: [box(8, 9, 32, 22), box(5, 31, 38, 5, 2), box(33, 40, 25, 15)],
    detail: `M19 16l-4 4 4 4M29 16l4 4-4 4${box(43, 45, 9, 5, 1)}`,
  },
  connect: {
    line: 'M48 24v-4M54 24v-4M48 40v4M54 40v4',
    solid: [box(6, 14, 19, 36, 4), box(43, 24, 16, 16)],
    detail: 'M12 32l3 3 5-6M30 27a8 8 0 0 1 0 10M35 23a14 14 0 0 1 0 18',
  },
  use: {
    solid: [box(18, 7, 28, 50, 5)],
    detail: `M28 17l11 7-11 7zM24 43h7M37 43h3${circle(34, 43, 3)}`,
  },
} satisfies Record<string, Picture>;

export type PictureName = keyof typeof pictures;

export const PICTURES: Record<PictureName, Picture> = pictures;
