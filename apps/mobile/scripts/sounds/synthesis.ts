export const SAMPLE_RATE = 44_100;

/** One voice of a sound: a function from the seconds since its start to an amplitude. */
export interface Voice {
  startSeconds: number;
  durationSeconds: number;
  getSample: (seconds: number) => number;
}

const CONCERT_A_HERTZ = 440;
const CONCERT_A_OCTAVE = 4;
const PITCH_CLASSES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const TONE_ATTACK_SECONDS = 0.004;
/** The envelope ends at e^-7, which is inaudible, so a voice stops without a click. */
const DECAY_EXPONENT = 7;

/** Approximates a marimba bar: higher partials are quieter and decay faster. */
const PARTIALS = [
  { ratio: 1, gain: 1 },
  { ratio: 2, gain: 0.22 },
  { ratio: 4, gain: 0.1 },
];

/** `note` is in scientific pitch notation, such as "Bb2". */
export function getNoteHertz(note: string): number {
  const pitchIndex = PITCH_CLASSES.indexOf(note.slice(0, -1));
  if (pitchIndex === -1) throw new Error(`note "${note}" has no pitch class in PITCH_CLASSES`);
  const semitoneOffset = pitchIndex - PITCH_CLASSES.indexOf('A');
  const octaveOffset = Number(note.slice(-1)) - CONCERT_A_OCTAVE;
  return CONCERT_A_HERTZ * 2 ** (octaveOffset + semitoneOffset / PITCH_CLASSES.length);
}

function getEnvelope(seconds: number, attackSeconds: number, durationSeconds: number): number {
  if (seconds < attackSeconds) return seconds / attackSeconds;
  const progress = (seconds - attackSeconds) / (durationSeconds - attackSeconds);
  return Math.exp(-DECAY_EXPONENT * progress);
}

export interface VoiceOptions {
  startSeconds?: number;
  durationSeconds: number;
  gain: number;
}

export function createTone(options: VoiceOptions & { note: string }): Voice {
  const { startSeconds = 0, durationSeconds, gain, note } = options;
  const hertz = getNoteHertz(note);

  function getSample(seconds: number): number {
    let sample = 0;
    for (const partial of PARTIALS) {
      const envelope = getEnvelope(seconds, TONE_ATTACK_SECONDS, durationSeconds / partial.ratio);
      sample += partial.gain * envelope * Math.sin(2 * Math.PI * hertz * partial.ratio * seconds);
    }
    return gain * sample;
  }

  return { startSeconds, durationSeconds, getSample };
}

/** Band-passed noise, which sounds like paper sliding on felt. */
export function createNoise(
  options: VoiceOptions & { centerHertz: number; attackSeconds: number },
): Voice {
  const { startSeconds = 0, durationSeconds, gain, centerHertz, attackSeconds } = options;
  // Chamberlin state-variable filter with unit damping.
  const coefficient = 2 * Math.sin((Math.PI * centerHertz) / SAMPLE_RATE);
  let lowPass = 0;
  let bandPass = 0;

  function getSample(seconds: number): number {
    const whiteNoise = 2 * Math.random() - 1;
    lowPass += coefficient * bandPass;
    bandPass += coefficient * (whiteNoise - lowPass - bandPass);
    return gain * bandPass * getEnvelope(seconds, attackSeconds, durationSeconds);
  }

  return { startSeconds, durationSeconds, getSample };
}

function getEndSeconds(voices: Voice[]): number {
  return Math.max(...voices.map((voice) => voice.startSeconds + voice.durationSeconds));
}

/** Sums `voices` into samples between -1 and 1. By default they end with the last voice. */
export function mixVoices(voices: Voice[], durationSeconds = getEndSeconds(voices)): Float32Array {
  const samples = new Float32Array(Math.ceil(durationSeconds * SAMPLE_RATE));
  for (const voice of voices) {
    const startIndex = Math.round(voice.startSeconds * SAMPLE_RATE);
    const span = samples.subarray(startIndex, startIndex + voice.durationSeconds * SAMPLE_RATE);
    for (let index = 0; index < span.length; index += 1) {
      span[index] = (span[index] ?? 0) + voice.getSample(index / SAMPLE_RATE);
    }
  }
  return samples.map(Math.tanh);
}
