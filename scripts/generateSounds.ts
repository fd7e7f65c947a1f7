/** Synthesises the alert sounds as 16-bit mono PCM WAV, which both notification systems accept. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { type AlertSound, SILENT_SOUND } from '../src/domain/alertSounds';

interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

/** The Xcode project references the first directory; Android needs its own copy. */
const OUTPUT_DIRECTORIES = ['assets/sounds', 'android/app/src/main/res/raw'];
const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.89; // -1 dBFS
const ATTACK_SEC = 0.004;
const SILENCE_SEC = 0.5;

/** A struck-bar timbre. Upper harmonics decay faster and carry the onset over music. */
const HARMONICS = [
  { ratio: 1, gain: 1, decayRate: 2.5 },
  { ratio: 2, gain: 0.4, decayRate: 5 },
  { ratio: 3, gain: 0.2, decayRate: 8 },
  { ratio: 4, gain: 0.12, decayRate: 14 },
];

// Phone speakers are weak below about 700 Hz.
const G5 = 783.99;
const A5 = 880;
const C6 = 1046.5;
const D6 = 1174.66;
const E6 = 1318.51;
const G6 = 1567.98;
const C7 = 2093;

function createNote(frequencyHz: number, startSec: number, durationSec: number): Note {
  return { frequencyHz, startSec, durationSec };
}

/** Contour and rhythm differ between sounds, so they are distinguishable without the screen. */
const NOTES_BY_SOUND: Record<AlertSound, Note[]> = {
  // Two slow falling notes.
  work_end: [createNote(E6, 0, 0.6), createNote(G5, 0.3, 0.95)],
  // Two short notes and a long one a fifth higher, like a start signal.
  rest_end: [createNote(C6, 0, 0.14), createNote(C6, 0.14, 0.14), createNote(G6, 0.28, 0.7)],
  // A rising arpeggio that ends on a chord.
  finish: [
    createNote(G5, 0, 0.4),
    createNote(C6, 0.14, 0.4),
    createNote(E6, 0.28, 0.4),
    createNote(G6, 0.42, 0.5),
    createNote(C6, 0.66, 1.3),
    createNote(E6, 0.68, 1.3),
    createNote(C7, 0.7, 1.3),
  ],
  // One sustained two-note bell.
  planned_time: [createNote(A5, 0, 1.6), createNote(E6, 0.015, 1.6)],
  countdown: [createNote(D6, 0, 0.09)],
};

function getNoteAmplitude({ frequencyHz, startSec, durationSec }: Note, timeSec: number): number {
  const elapsedSec = timeSec - startSec;
  if (elapsedSec < 0 || elapsedSec >= durationSec) {
    return 0;
  }
  const progress = elapsedSec / durationSec;
  // The envelope starts and ends at zero, which prevents clicks.
  const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * (1 - progress ** 3);
  const phase = 2 * Math.PI * frequencyHz * elapsedSec;
  return HARMONICS.reduce(
    (sum, { ratio, gain, decayRate }) =>
      sum + envelope * gain * Math.exp(-decayRate * progress) * Math.sin(ratio * phase),
    0,
  );
}

function synthesiseSamples(notes: Note[]): number[] {
  const durationSec = Math.max(...notes.map(note => note.startSec + note.durationSec));
  const samples = Array.from({ length: Math.ceil(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map(sample => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * 0x7fff), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function writeSound(name: string, samples: number[]) {
  const wav = encodeWav(samples);
  for (const directory of OUTPUT_DIRECTORIES) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/${name}.wav`, wav);
  }
  console.log(`${name}.wav: ${(samples.length / SAMPLE_RATE_HZ).toFixed(2)} s`);
}

for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  writeSound(name, synthesiseSamples(notes));
}
writeSound(SILENT_SOUND, new Array<number>(SILENCE_SEC * SAMPLE_RATE_HZ).fill(0));
