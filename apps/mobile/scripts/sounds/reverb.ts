// A Schroeder reverberator: parallel comb filters, then all-pass filters in series.
type Filter = (sample: number) => number;

// Mutually prime, so that the echoes do not coincide.
const COMB_DELAY_SAMPLES = [1301, 1447, 1583, 1709, 1867, 1993];
const ALL_PASS_DELAY_SAMPLES = [557, 337, 223];
const COMB_FEEDBACK = 0.84;
const COMB_DAMPING = 0.4;
const ALL_PASS_FEEDBACK = 0.6;
const WET_GAIN = 0.085;

function createCombFilter(delaySamples: number): Filter {
  const buffer = new Float32Array(delaySamples);
  let index = 0;
  let lowPass = 0;
  return (sample) => {
    const delayed = buffer[index] ?? 0;
    lowPass += (1 - COMB_DAMPING) * (delayed - lowPass);
    buffer[index] = sample + COMB_FEEDBACK * lowPass;
    index = (index + 1) % delaySamples;
    return delayed;
  };
}

function createAllPassFilter(delaySamples: number): Filter {
  const buffer = new Float32Array(delaySamples);
  let index = 0;
  return (sample) => {
    const delayed = buffer[index] ?? 0;
    const input = sample + ALL_PASS_FEEDBACK * delayed;
    buffer[index] = input;
    index = (index + 1) % delaySamples;
    return delayed - ALL_PASS_FEEDBACK * input;
  };
}

/** Two channels with a different `extraDelaySamples` make a stereo image. */
export function addReverb(samples: Float32Array, extraDelaySamples: number): Float32Array {
  const combs = COMB_DELAY_SAMPLES.map((delay) => createCombFilter(delay + extraDelaySamples));
  const allPasses = ALL_PASS_DELAY_SAMPLES.map(createAllPassFilter);
  return samples.map((drySample) => {
    let wetSample = 0;
    for (const applyComb of combs) wetSample += applyComb(drySample);
    for (const applyAllPass of allPasses) wetSample = applyAllPass(wetSample);
    return drySample + WET_GAIN * wetSample;
  });
}
