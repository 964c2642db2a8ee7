import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

const OUTPUT = resolve('build/firmware');
const HEADERS = resolve('test/firmware/headers');
const CHIP_HEADERS = { uno: ['uno'], esp32: ['esp32', 'wifi'], esp8266: ['esp8266', 'wifi'] };
const HOST_FLAGS = [
  '-std=gnu++11',
  '-Wall',
  '-Wextra',
  '-Werror',
  '-fsanitize=undefined',
  '-fno-sanitize-recover',
];
const UNO_FLAGS = [
  '-hardware',
  '/usr/share/arduino/hardware',
  '-hardware',
  '/usr/share/arduino-builder',
  '-tools',
  '/usr/bin',
  '-fqbn',
  'arduino:avr:uno',
];

const run = promisify(execFile);
const includeFlags = (folders) => folders.map((folder) => `-I${resolve(HEADERS, folder)}`);

const toolchain = [
  readFileSync(import.meta.filename, 'utf8'),
  ...readdirSync(HEADERS, { recursive: true })
    .filter((path) => path.includes('.'))
    .map((path) => readFileSync(join(HEADERS, path), 'utf8')),
];

/** Makes a file once for equal inputs, however many test files want it. `make` gives the file's path. */
async function cached(inputs, make) {
  const path = join(
    OUTPUT,
    createHash('sha256')
      .update(JSON.stringify([toolchain, inputs]))
      .digest('hex'),
  );
  if (existsSync(path)) return path;
  mkdirSync(OUTPUT, { recursive: true });
  const folder = mkdtempSync(join(OUTPUT, 'work-'));
  renameSync(await make(folder), path);
  rmSync(folder, { recursive: true });
  return path;
}

function write(path, text) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return path;
}

function runArduinoBuilder(mode, code, folder, headerFolders) {
  const sketch = write(join(folder, 'sketch/sketch.ino'), code);
  mkdirSync(join(folder, 'out'));
  // Debian's compiler lacks DECIMAL_DIG, which the core's WString.cpp needs.
  const flags = ['-DDECIMAL_DIG=__DECIMAL_DIG__', ...includeFlags(headerFolders).map((flag) => `"${flag}"`)];
  const prefs = ['-prefs', `compiler.cpp.extra_flags=${flags.join(' ')}`];
  return run('arduino-builder', [
    mode,
    ...UNO_FLAGS,
    ...prefs,
    '-warnings',
    'all',
    '-build-path',
    join(folder, 'out'),
    sketch,
  ]);
}

/** The sketch with the prototypes that the Arduino IDE adds. Finding them needs no real header. */
async function addPrototypes(code, folder) {
  const blanks = join(folder, 'blank');
  for (const [, header] of code.matchAll(/^#include <(.+)>/gm)) write(join(blanks, header), '');
  await runArduinoBuilder('-preprocess', code, folder, [blanks]);
  return join(folder, 'out/sketch/sketch.ino.cpp');
}

/** A program for this computer, built against the stand-in headers. */
export async function compileForHost(code, chip, esp32Core = 3) {
  const bench = await cached('bench', async (folder) => {
    await run('g++', [...HOST_FLAGS, '-c', join(HEADERS, 'core/bench.cpp')], { cwd: folder });
    return join(folder, 'bench.o');
  });
  return cached([code, chip.id, esp32Core], async (folder) => {
    const macros = [`-D${chip.macro}`, `-DESP_ARDUINO_VERSION_MAJOR=${esp32Core}`];
    const includes = includeFlags(['core', 'libraries', ...CHIP_HEADERS[chip.id]]);
    const source = await addPrototypes(code, folder);
    await run('g++', [...HOST_FLAGS, ...macros, ...includes, source, bench], { cwd: folder });
    return join(folder, 'a.out');
  });
}

/** The flash image for a real Uno, with what the builder said about it. */
export async function compileForUno(code) {
  const path = await cached([code, 'avr'], async (folder) => {
    const { stdout, stderr } = await runArduinoBuilder('-compile', code, folder, ['libraries', 'uno']);
    await run('avr-objcopy', ['-I', 'ihex', '-O', 'binary', 'out/sketch.ino.hex', 'flash'], { cwd: folder });
    const flash = readFileSync(join(folder, 'flash'), 'base64');
    return write(join(folder, 'result'), JSON.stringify({ flash, log: stdout + stderr }));
  });
  const { flash, log } = JSON.parse(readFileSync(path, 'utf8'));
  return { flash: Buffer.from(flash, 'base64'), log };
}
