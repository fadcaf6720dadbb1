import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';

const ASSET_DIRECTORY = join(__dirname, '../../assets');

/** Stand-ins for the native halves of blob-util and the document picker, on a temporary directory. */
export function createFileModules() {
  // The space makes a file URL differ from its path.
  const root = fs.mkdtempSync(join(tmpdir(), 'fanous app-'));
  const [bundle, documents, cache, shared] = [
    'app',
    'documents',
    'cache',
    'shared',
  ].map(name => {
    fs.mkdirSync(join(root, name));
    return join(root, name);
  });
  if (Platform.OS === 'ios') {
    fs.symlinkSync(join(ASSET_DIRECTORY, 'data'), join(bundle, 'data'));
  }
  const state = {
    root,
    cacheDirectory: cache,
    /** Where WatermelonDB's native driver keeps its files. */
    databaseDirectory: Platform.OS === 'android' ? bundle : documents,
    /** What the system's picker browses. */
    sharedDirectory: shared,
    /** The picker's next result; null makes the user cancel. */
    pickerResult: null as {
      name?: string;
      size?: number | null;
      error?: string;
    } | null,
  };

  function resolvePath(path: string) {
    return Platform.OS === 'android'
      ? path.replace('bundle-assets:/', ASSET_DIRECTORY)
      : path;
  }

  function getPickerResult() {
    if (!state.pickerResult) {
      throw Object.assign(new Error('user canceled'), {
        code: 'OPERATION_CANCELED',
      });
    }
    return state.pickerResult;
  }

  const blobUtil = {
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({
      MainBundleDir: bundle,
      DocumentDir: documents,
      CacheDir: cache,
    }),
    exists: (path, callback) => callback(fs.existsSync(path), false),
    stat: (path, callback) => callback(null, {size: fs.statSync(path).size}),
    unlink: (path, callback) => callback(fs.unlinkSync(path)),
    slice: async (source, target, start, end) =>
      fs.writeFileSync(target, fs.readFileSync(source).subarray(start, end)),
    writeFile: async (path, encoding, text) =>
      fs.writeFileSync(path, text, encoding),
    async readFile(path, encoding) {
      const bytes = fs.readFileSync(resolvePath(path));
      // Both platforms report bytes as signed.
      return encoding === 'ascii'
        ? [...Int8Array.from(bytes)]
        : bytes.toString(encoding);
    },
  };

  const documentPicker = {
    async pick() {
      const {name, size} = getPickerResult();
      return [{uri: pathToFileURL(join(shared, name)).href, name, size}];
    },
    async keepLocalCopy({files: [{uri, fileName}]}) {
      const path = join(cache, fileName);
      if (!fs.existsSync(fileURLToPath(uri))) {
        return [{status: 'error', sourceUri: uri, copyError: 'No such file'}];
      }
      fs.copyFileSync(fileURLToPath(uri), path);
      return [
        {status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href},
      ];
    },
    saveDocument: async options => options,
    async writeDocuments({sourceUris: [uri]}) {
      const {error = null} = getPickerResult();
      if (!error) {
        fs.copyFileSync(fileURLToPath(uri), join(shared, basename(uri)));
      }
      return [{uri, name: basename(uri), error}];
    },
  };

  return {state, blobUtil, documentPicker};
}
