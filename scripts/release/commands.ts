import {execFileSync} from 'node:child_process';

export const OUTPUT_DIRECTORY = 'build/release';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output of `executable`. Throws if its exit code is not 0. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
