import { BOARDS } from '@/content/boards';
import { PROJECTS, type Build } from '@/content/projects';
import { wiringOf, type Wire } from '@/lib/sketch/circuit';
import type { ColorName } from '@/theme/theme';

// The board stands on the left and the modules on the right, so that each wire is one straight row.
// Ground and the separate supply run down the middle as two rails.

export const DIAGRAM_WIDTH = 310;
const X = { board: 70, series: 97, ground: 128, supply: 146, nearModule: 192, module: 218 };
const ROW = 22;
const TITLE = 24;
const MODULE_GAP = 12;
const INSET = 8;

export const WIRE_COLORS: Record<Wire['to'], ColorName> = {
  gpio: 'icon',
  serial: 'icon',
  logic: 'warning',
  fiveVolts: 'warning',
  supply: 'danger',
  ground: 'text',
  motor: 'success',
};

/** Shapes, each kind drawn over the one before. */
interface Drawing {
  boxes: { x: number; y: number; width: number; height: number; isBoard?: boolean }[];
  wires: { path: string; color: ColorName }[];
  symbols: string[];
  dots: { x: number; y: number; color: ColorName }[];
  labels: { x: number; y: number; text: string; anchor: 'start' | 'middle' | 'end'; isTitle?: boolean }[];
}

const resistorAcross = (x: number, y: number) => `M${x - 12} ${y - 4}h24v8h-24z`;
const resistorDown = (x: number, y: number) => `M${x - 4} ${y - 11}h8v22h-8z`;
const motorAt = (x: number, y: number) => `M${x - 13} ${y}a13 13 0 1 1 26 0a13 13 0 1 1 -26 0z`;

function drawWire(drawing: Drawing, wire: Wire, y: number): void {
  const color = WIRE_COLORS[wire.to];
  const runFrom = (x: number) => drawing.wires.push({ path: `M${x} ${y}H${X.module}`, color });
  drawing.labels.push({ x: X.module + INSET, y, text: wire.pin, anchor: 'start' });
  if (wire.to === 'ground' || wire.to === 'supply') {
    runFrom(X[wire.to]);
    drawing.dots.push({ x: X[wire.to], y, color });
  } else if (wire.to === 'motor') {
    runFrom(X.nearModule - INSET);
  } else {
    runFrom(X.board);
    drawing.labels.push({ x: X.board - INSET, y, text: wire.end, anchor: 'end' });
  }
}

function drawResistors(drawing: Drawing, { to, inSeries, toGround }: Wire, y: number): void {
  if (inSeries) {
    drawing.symbols.push(resistorAcross(X.series, y));
    drawing.labels.push({ x: X.series, y: y + 15, text: inSeries, anchor: 'middle' });
  }
  if (!toGround) return;
  const x = X.nearModule;
  for (const end of [
    { y, color: WIRE_COLORS[to] },
    { y: y + 2 * ROW, color: WIRE_COLORS.ground },
  ]) {
    drawing.wires.push({ path: `M${x} ${end.y}V${y + ROW}`, color: end.color });
    drawing.dots.push({ x, ...end });
  }
  drawing.symbols.push(resistorDown(x, y + ROW));
  drawing.labels.push({ x: x - INSET, y: y + ROW, text: toGround, anchor: 'end' });
}

/** Gives the y of its lower edge. */
function drawModule(drawing: Drawing, label: string, wires: Wire[], top: number): number {
  drawing.labels.push({ x: X.module + INSET, y: top + 14, text: label, anchor: 'start', isTitle: true });
  let y = top + TITLE + ROW / 2;
  wires.forEach((wire, index) => {
    drawWire(drawing, wire, y);
    drawResistors(drawing, wire, y);
    if (wire.to === 'motor' && wires[index + 1]?.end === wire.end) {
      const centre = { x: X.nearModule - INSET, y: y + ROW / 2 };
      drawing.symbols.push(motorAt(centre.x, centre.y));
      drawing.labels.push({ ...centre, text: wire.end, anchor: 'middle' });
    }
    y += wire.toGround ? 2 * ROW : ROW;
  });
  const height = y - INSET - top;
  drawing.boxes.push({ x: X.module, y: top, width: DIAGRAM_WIDTH - X.module - 1, height });
  return top + height;
}

function drawRails(drawing: Drawing, groundY: number): void {
  drawing.wires.push({ path: `M${X.board} ${groundY}H${X.ground}`, color: WIRE_COLORS.ground });
  drawing.labels.push({ x: X.board - INSET, y: groundY, text: 'GND', anchor: 'end' });
  for (const rail of ['ground', 'supply'] as const) {
    const ys = drawing.dots.filter(({ x }) => x === X[rail]).map(({ y }) => y);
    // A rail with one wire on it joins nothing.
    if (new Set(ys).size === 1) drawing.dots = drawing.dots.filter(({ x }) => x !== X[rail]);
    if (ys.length < 2) continue;
    drawing.wires.push({ path: `M${X[rail]} ${ys[0]}V${ys.at(-1)}`, color: WIRE_COLORS[rail] });
  }
}

const SUPPLY_WIRES: Wire[] = [
  { pin: '+', to: 'supply', end: '+' },
  { pin: '−', to: 'ground', end: 'GND' },
];

export function drawWiring(build: Build): Drawing & { height: number } {
  const drawing: Drawing = { boxes: [], wires: [], symbols: [], dots: [], labels: [] };
  const supply = PROJECTS[build.project].supply?.model;
  const modules = [...wiringOf(build), ...(supply ? [{ label: supply, wires: SUPPLY_WIRES }] : [])];
  let bottom = 1 - MODULE_GAP;
  for (const { label, wires } of modules) bottom = drawModule(drawing, label, wires, bottom + MODULE_GAP);

  // Every circuit ends on a ground row, whose left half is free for the board's own GND.
  drawRails(drawing, bottom + INSET - ROW);
  const text = BOARDS[build.board].chip.mark;
  drawing.boxes.push({ x: 1, y: 1, width: X.board - 1, height: bottom - 1, isBoard: true });
  drawing.labels.push({ x: X.board - INSET, y: 15, text, anchor: 'end', isTitle: true });
  return { ...drawing, height: bottom + 1 };
}
