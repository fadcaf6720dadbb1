import {serveProduction} from '../../../dev/server/production';

/** Serves a production build, unless PREVIEW_URL names a preview that is already running. */
export default async function serve() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const {url, close} = await serveProduction('dev/preview/index.ts');
  process.env.PREVIEW_URL = url;
  return close;
}
