/** Bundles the app for both platforms, and writes the licences of the packages that it ships. */
import {mkdirSync, writeFileSync} from 'node:fs';
import {buildBundle, listBundleSources} from './bundle';
import {OUTPUT_DIRECTORY} from './commands';
import {LICENCES_PATH, listLicences} from './licences';

const sourcePaths = ['android', 'ios'].flatMap(platform => {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  mkdirSync(outputDirectory, {recursive: true});
  buildBundle(platform, outputDirectory);
  return listBundleSources(outputDirectory);
});
const licences = listLicences(sourcePaths);
writeFileSync(LICENCES_PATH, `${JSON.stringify(licences, null, 1)}\n`);
console.log(`Wrote ${licences.length} licences to ${LICENCES_PATH}`);
