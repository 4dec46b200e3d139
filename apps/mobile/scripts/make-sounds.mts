// Rewrites the boarding scan's two sounds in assets/. They differ in pitch and length, to be told apart over an engine.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { appFolder } from './expo.mts';

const RATE = 8000;
const SILENCE = 128;
const TUNES: Record<string, [hertz: number, seconds: number][]> = {
  good: [
    [1320, 0.08],
    [1760, 0.14],
  ],
  bad: [
    [440, 0.22],
    [0, 0.06],
    [370, 0.34],
  ],
};

function note([hertz, seconds]: [number, number]): number[] {
  const length = Math.round(seconds * RATE);
  return Array.from({ length }, (_, at) => {
    const fade = Math.min(1, at / 40, (length - at) / 40);
    return SILENCE + Math.round(125 * fade * Math.tanh(2 * Math.sin((2 * Math.PI * hertz * at) / RATE)));
  });
}

/** Mono 8-bit PCM. */
function wave(samples: number[]): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  for (const [index, field] of [16, 0x10001, RATE, RATE, 0x80001].entries())
    header.writeUInt32LE(field, 16 + 4 * index);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, Buffer.from(samples)]);
}

for (const [name, tune] of Object.entries(TUNES)) {
  await writeFile(join(appFolder, 'assets', 'captain', `${name}.wav`), wave(tune.flatMap(note)));
}
