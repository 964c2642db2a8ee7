import { BOARDS, type Board } from '@/content/boards';
import { HM10, PINS, type Lead, type Module, type Part, type PinGroup } from '@/content/modules';
import { PROJECTS, type Build } from '@/content/projects';

/** A lead, with the name of what is at its other end. */
export type Wire = Lead & { end: string };

interface WiredModule {
  part: Part;
  label: string;
  wires: Wire[];
}

function modulesOf({ project, board }: Build): Module[] {
  return [...(board === 'uno' ? [HM10] : []), ...PROJECTS[project].modules];
}

function gpioOf({ group, index }: Extract<Lead, { to: 'gpio' }>, { chip }: Board): number {
  const pin = PINS[group][chip.id][index];
  if (pin === undefined) throw new Error(`${group} has no pin ${index} on the ${chip.mark}.`);
  return pin;
}

function endOf(lead: Lead, board: Board): string {
  if (lead.to === 'gpio') return board.chip.pinName(gpioOf(lead, board));
  if ('name' in lead) return lead.name;
  return { logic: board.chip.logicPin, fiveVolts: board.chip.fiveVoltPin, ground: 'GND', supply: '+' }[
    lead.to
  ];
}

export function wiringOf(build: Build): WiredModule[] {
  return modulesOf(build).map(({ part, mark, leads }) => ({
    part,
    label: [mark, part.model].filter(Boolean).join(' '),
    wires: leads.map((lead) => ({ ...lead, end: endOf(lead, BOARDS[build.board]) })),
  }));
}

/** The pin numbers that the sketch needs, by the name of their constant. */
export function pinsOf(build: Build): Partial<Record<PinGroup, number[]>> {
  const pins: Partial<Record<PinGroup, number[]>> = {};
  for (const lead of modulesOf(build).flatMap(({ leads }) => leads)) {
    if (lead.to === 'gpio') (pins[lead.group] ??= []).push(gpioOf(lead, BOARDS[build.board]));
  }
  return pins;
}

/** Everything to gather, with equal parts counted together. */
export function partsOf(build: Build): (Part & { count: number })[] {
  const { supply, extras = [] } = PROJECTS[build.project];
  const modules = modulesOf(build);
  const resistors = modules
    .flatMap(({ leads }) => leads.flatMap(({ inSeries, toGround }) => [inSeries, toGround]))
    .flatMap((model): Part[] => (model ? [{ name: 'resistor', model }] : []));
  const all: Part[] = [
    { name: 'board', model: BOARDS[build.board].chip.mark },
    ...modules.map(({ part }) => part),
    ...extras,
    ...(supply ? [supply] : []),
    ...resistors,
    { name: 'wires' },
  ];
  const counted = new Map<string, Part & { count: number }>();
  for (const { count = 1, ...part } of all) {
    const key = `${part.name} ${part.model}`;
    counted.set(key, { ...part, count: count + (counted.get(key)?.count ?? 0) });
  }
  return [...counted.values()];
}
