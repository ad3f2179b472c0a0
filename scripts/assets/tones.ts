import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Tone } from '../../types/device';

const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;
/** An abrupt start or end is audible as a click. */
const FADE_SAMPLE_COUNT = 0.006 * SAMPLE_RATE;

interface Note {
  frequencyHz: number;
  durationMs: number;
  /** Relative amplitudes of the fundamental and its multiples. */
  harmonics: number[];
}

const BELL = [1, 0.25];
/** A phone's speaker barely reproduces a low fundamental, so the harmonics carry the sound. */
const BUZZER = [1, 0, 0.6, 0, 0.45, 0, 0.3];
const SINE = [1];
const PAUSE: Note = { frequencyHz: 0, durationMs: 60, harmonics: SINE };

/** The tones differ in pitch, rhythm and timbre, to stay distinct in a loud venue. */
const TONES: Record<Tone, Note[]> = {
  allow: [
    { frequencyHz: 1319, durationMs: 70, harmonics: BELL },
    { frequencyHz: 1976, durationMs: 130, harmonics: BELL },
  ],
  deny: [{ frequencyHz: 294, durationMs: 550, harmonics: BUZZER }],
  error: [
    { frequencyHz: 880, durationMs: 110, harmonics: SINE },
    PAUSE,
    { frequencyHz: 659, durationMs: 170, harmonics: SINE },
  ],
};

function synthesizeNote({ frequencyHz, durationMs, harmonics }: Note): number[] {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const phase = (2 * Math.PI * frequencyHz * sampleIndex) / SAMPLE_RATE;
    const gain = Math.min(1, Math.min(sampleIndex, sampleCount - sampleIndex) / FADE_SAMPLE_COUNT);
    return harmonics.reduce(
      (sum, amplitude, index) => sum + gain * amplitude * Math.sin(phase * (index + 1)),
      0,
    );
  });
}

/** Encodes `samples` as normalised 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round((sample / peak) * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE),
  );

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

export async function generateTones(directory: string): Promise<void> {
  for (const [tone, notes] of Object.entries(TONES)) {
    await writeFile(path.join(directory, `${tone}.wav`), encodeWav(notes.flatMap(synthesizeNote)));
  }
}
