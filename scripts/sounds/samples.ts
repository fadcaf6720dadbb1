/** All functions in this module use mono samples in the range -1 to 1 at this rate. */
export const SAMPLE_RATE = 22_050;

const TARGET_PEAK = 0.95;
const SILENCE_THRESHOLD = 0.03;
const PAUSE_SECONDS = 0.4;
const MIN_CLIP_SECONDS = 15;
/** iOS plays its default tone instead of a notification sound of 30 s or longer. */
const MAX_CLIP_SECONDS = 29.5;

const toSampleCount = (seconds: number): number =>
  Math.round(seconds * SAMPLE_RATE);

export function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce(
    (max, sample) => Math.max(max, Math.abs(sample)),
    0,
  );
  return samples.map(sample => (sample * TARGET_PEAK) / peak);
}

export function trimLeadingSilence(samples: Float32Array): Float32Array {
  const startIndex = samples.findIndex(
    sample => Math.abs(sample) > SILENCE_THRESHOLD,
  );
  if (startIndex === -1) {
    throw new Error(`No sample exceeds SILENCE_THRESHOLD=${SILENCE_THRESHOLD}`);
  }
  return samples.slice(startIndex);
}

/** Returns the end index of the lowest-energy window between the minimum and maximum clip lengths. */
function findPauseEnd(samples: Float32Array): number {
  let quietest = {endIndex: 0, energy: Infinity};
  for (let end = MIN_CLIP_SECONDS; end <= MAX_CLIP_SECONDS; end += 0.05) {
    const endIndex = toSampleCount(end);
    const energy = samples
      .subarray(endIndex - toSampleCount(PAUSE_SECONDS), endIndex)
      .reduce((sum, sample) => sum + sample ** 2, 0);
    if (energy < quietest.energy) {
      quietest = {endIndex, energy};
    }
  }
  return quietest.endIndex;
}

/** Truncates `samples` to the iOS limit at a pause, and fades out over that pause. */
export function clipAtPause(samples: Float32Array): Float32Array {
  if (samples.length <= toSampleCount(MAX_CLIP_SECONDS)) {
    return samples;
  }
  const clip = samples.slice(0, findPauseEnd(samples));
  const fadeLength = toSampleCount(PAUSE_SECONDS);
  return clip.map(
    (sample, index) => sample * Math.min(1, (clip.length - index) / fadeLength),
  );
}

const BEEP = {
  seconds: 28,
  frequency: 1320,
  pulseSeconds: 0.12,
  slotSeconds: 0.2,
  pulsesPerBurst: 4,
  slotsPerBurst: 7,
  edgeSeconds: 0.008,
  rampSeconds: 8,
  startGain: 0.4,
  endGain: 0.9,
};

/** Generates bursts of sine pulses whose gain rises over `BEEP.rampSeconds`. */
export function generateBeep(): Float32Array {
  return Float32Array.from(
    {length: toSampleCount(BEEP.seconds)},
    (_, index) => {
      const time = index / SAMPLE_RATE;
      const slotIndex = Math.floor(time / BEEP.slotSeconds);
      const slotTime = time - slotIndex * BEEP.slotSeconds;
      const isPulseSlot = slotIndex % BEEP.slotsPerBurst < BEEP.pulsesPerBurst;
      if (!isPulseSlot || slotTime > BEEP.pulseSeconds) {
        return 0;
      }
      // A pulse with vertical edges clicks.
      const edgeDistance = Math.min(slotTime, BEEP.pulseSeconds - slotTime);
      const envelope = Math.min(1, edgeDistance / BEEP.edgeSeconds);
      const rampProgress = Math.min(1, time / BEEP.rampSeconds);
      const gain =
        BEEP.startGain + (BEEP.endGain - BEEP.startGain) * rampProgress;
      return gain * envelope * Math.sin(2 * Math.PI * BEEP.frequency * time);
    },
  );
}
