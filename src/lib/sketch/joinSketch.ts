import { BOARDS, LIBRARIES } from '@/content/boards';
import sources from '@/content/firmware.generated.json';
import { PROJECTS, type Build } from '@/content/projects';
import { pinsOf } from './circuit';
import { cString } from './cString';
import { NO_WIFI_DETAILS, type WifiDetails } from './wifiDetails';

const FLAG = /^#define (\w+)\n/gm;
const BRANCH = /^#ifdef (\w+)\n([\s\S]*?)(?:^#else\n([\s\S]*?))?^#endif\n/gm;
const INCLUDE = /^#include <(.+)>\n/gm;

const namesIn = (code: string, pattern: RegExp) =>
  Array.from(code.matchAll(pattern), ([, name = '']) => name);

/** The sources of one build, without the branches for other chips and projects. Branches do not nest. */
function gather({ project, board }: Build): { headers: string[]; body: string } {
  const names = [...PROJECTS[project].sources, 'links/protocol' as const, ...BOARDS[board].sources];
  const whole = names.map((name) => sources[name]).join('\n');
  const flags = [BOARDS[board].chip.macro, ...namesIn(whole, FLAG)];
  const code = whole
    .replace(FLAG, '')
    .replace(BRANCH, (_, flag: string, ifSet: string, ifNot = '') => (flags.includes(flag) ? ifSet : ifNot));
  return { headers: namesIn(code, INCLUDE), body: code.replace(INCLUDE, '').replace(/\n{3,}/g, '\n\n') };
}

function pinLines(build: Build): string[] {
  const { pinName } = BOARDS[build.board].chip;
  return Object.entries(pinsOf(build)).map(([name, pins]) => {
    const constant = name.endsWith('_PINS') ? `${name}[] = {${pins.join(', ')}}` : `${name} = ${pins[0]}`;
    return `const uint8_t ${constant};  // ${pins.map(pinName).join(', ')}`;
  });
}

function wifiLines({ network, password, token }: WifiDetails): string[] {
  return [
    `const char WIFI_NAME[] = ${cString(network)};`,
    `const char WIFI_PASSWORD[] = ${cString(password)};`,
    '// Enter the same token in the app. While it is empty, the board obeys nobody.',
    `const char ACCESS_TOKEN[] = ${cString(token)};`,
  ];
}

/** One file to paste into the Arduino IDE. */
export function joinSketch(build: Build, wifi = NO_WIFI_DETAILS): string {
  const { name, bleName } = BOARDS[build.board];
  const { headers, body } = gather(build);
  const paragraphs = [
    [`// Pinhelm: ${build.project} project, for ${name}`],
    headers.map((header) => `#include <${header}>`),
    bleName ? [] : wifiLines(wifi),
    pinLines(build),
    [body],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** What must be installed before this build's sketch compiles. */
export function librariesOf(build: Build) {
  return gather(build).headers.flatMap((header) => LIBRARIES[header] ?? []);
}
