// Usage: npm run build:sounds [-- RECORDING]. Requires ffmpeg.
import {execFileSync} from 'node:child_process';
import {
  clipAtPause,
  generateBeep,
  normalizePeak,
  SAMPLE_RATE,
  trimLeadingSilence,
} from './samples';

const ANDROID_DIRECTORY = 'android/app/src/main/res/raw';
const IOS_DIRECTORY = 'ios/Fanous/Sounds';
const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

function runFfmpeg(args: string[], input?: Float32Array): Buffer {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...args], {
    input,
    maxBuffer: Infinity,
  });
}

function readSamples(path: string): Float32Array {
  const bytes = runFfmpeg(['-i', path, ...RAW_FORMAT, '-']);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

function writeSamples(
  path: string,
  codec: string,
  samples: Float32Array,
): void {
  // `-bitexact` omits the encoder version and the random Ogg serial, so the output is reproducible.
  runFfmpeg(
    [...RAW_FORMAT, '-i', '-', '-c:a', codec, '-bitexact', path],
    samples,
  );
  console.log(`${path}: ${(samples.length / SAMPLE_RATE).toFixed(1)} s`);
}

const recordingPath = process.argv[2] ?? 'scripts/sounds/adhan.ogg';
const sounds = {
  adhan: trimLeadingSilence(normalizePeak(readSamples(recordingPath))),
  beep: generateBeep(),
};
for (const [name, samples] of Object.entries(sounds)) {
  writeSamples(`${ANDROID_DIRECTORY}/${name}.ogg`, 'libvorbis', samples);
  writeSamples(
    `${IOS_DIRECTORY}/${name}.wav`,
    'pcm_s16le',
    clipAtPause(samples),
  );
}
