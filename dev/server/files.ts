import type {IncomingMessage, ServerResponse} from 'node:http';
import sirv from 'sirv';

export const HOST = '127.0.0.1';
export const METRO_CONFIG = 'dev/server/metro.config.js';

const FOLDERS = [
  'dev/preview/public',
  'assets',
  'src/assets/fonts',
  'android/app/src/main/res/raw',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
].map(folder => sirv(folder, {dev: true}));

/** Serves the page, and the fonts and sounds that phones have built in. */
export function serveFiles(
  request: IncomingMessage,
  response: ServerResponse,
  notFound: () => void,
): void {
  FOLDERS.reduceRight<() => void>(
    (next, folder) => () => folder(request, response, next),
    notFound,
  )();
}
