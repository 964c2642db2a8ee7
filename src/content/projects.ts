import type { ReadyControl } from '@/lib/controls/readyControls';
import { BOARD_IDS, type BoardId, type SourceName } from './boards';
import {
  CLIMATE_SENSOR,
  motorDriver,
  RELAYS,
  servos,
  STRIP,
  TRAFFIC_LIGHT,
  type Module,
  type Part,
} from './modules';

interface Project {
  level: 'beginner' | 'intermediate' | 'advanced';
  boards: readonly BoardId[];
  /** Joined in this order, ahead of the link. */
  sources: SourceName[];
  modules: Module[];
  /** Feeds whatever draws more than the board can give. */
  supply?: Part;
  /** Parts that have no pin of their own in the table. */
  extras?: Part[];
  /** For a control that has no commands until the user adds them. */
  commands?: string[];
}

/** A project on one of its boards. */
export interface Build {
  project: ReadyControl;
  board: BoardId;
}

/** An ESP8266 has too few pins that stay quiet while it boots. */
const BOARDS_FOR_SERVOS = BOARD_IDS.filter((board) => board !== 'esp8266');

const BATTERIES: Part = { name: 'batteries', model: '4×AA, 6 V' };
const MOTOR: Part = { name: 'motor', model: 'TT, 3–6 V' };
const CAR_PARTS: Part[] = [{ ...MOTOR, count: 2 }, { name: 'chassis' }, { name: 'powerBank' }];

export const PROJECTS: Record<ReadyControl, Project> = {
  car: {
    level: 'intermediate',
    boards: BOARD_IDS,
    sources: ['common/numbers', 'common/motors', 'common/wheels', 'projects/car'],
    modules: [motorDriver(2)],
    supply: BATTERIES,
    extras: CAR_PARTS,
  },
  switches: {
    level: 'beginner',
    boards: BOARD_IDS,
    sources: ['common/numbers', 'common/news', 'projects/switches'],
    modules: [RELAYS],
  },
  lights: {
    level: 'beginner',
    boards: BOARD_IDS,
    sources: ['common/numbers', 'projects/lights'],
    modules: [STRIP],
    supply: { name: 'supply', model: '5 V, 3 A' },
  },
  motor: {
    level: 'intermediate',
    boards: BOARDS_FOR_SERVOS,
    sources: ['common/numbers', 'common/motors', 'common/servos', 'projects/motor'],
    modules: [motorDriver(1), ...servos(4, 'SG90')],
    supply: { name: 'supply', model: '5 V, 3 A' },
    extras: [MOTOR],
  },
  arm: {
    level: 'advanced',
    boards: BOARDS_FOR_SERVOS,
    sources: ['common/numbers', 'common/servos', 'projects/arm'],
    modules: servos(6, 'MG90S'),
    supply: { name: 'supply', model: '5 V, 5 A' },
    extras: [{ name: 'armKit' }],
  },
  gamepad: {
    level: 'advanced',
    boards: BOARDS_FOR_SERVOS,
    sources: ['common/numbers', 'common/motors', 'common/wheels', 'common/servos', 'projects/gamepad'],
    modules: [motorDriver(2), ...servos(2, 'SG90')],
    supply: BATTERIES,
    extras: [...CAR_PARTS, { name: 'bracket' }],
  },
  voice: {
    level: 'beginner',
    boards: BOARD_IDS,
    sources: ['projects/voice'],
    modules: [TRAFFIC_LIGHT],
    commands: ['red', 'yellow', 'green', 'off'],
  },
  readings: {
    level: 'beginner',
    boards: BOARD_IDS,
    sources: ['common/news', 'projects/readings'],
    modules: [CLIMATE_SENSOR],
  },
};

/** Only the ESP8266 is ever missing, so the other Wi-Fi board stands in for it. */
export function buildOf(project: ReadyControl, preferred: BoardId): Build {
  return { project, board: PROJECTS[project].boards.includes(preferred) ? preferred : 'esp32Wifi' };
}
