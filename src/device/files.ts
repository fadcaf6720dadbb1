import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {once} from '../services/once';
import type {Files, PickedFile} from '../types/filesDevice';

const {fs} = BlobUtil;

/** The picker reports a cancellation as an error. */
function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function saveJsonFile(fileName: string, text: string): Promise<boolean> {
  const cachePath = `${fs.dirs.CacheDir}/${fileName}`;
  await fs.writeFile(cachePath, text, 'utf8');
  try {
    const results = await saveDocuments({
      sourceUris: [encodeURI(`file://${cachePath}`)],
      mimeType: 'application/json',
      fileName,
      copy: true,
    }).catch(ignoreCancellation);
    if (results?.[0].error) {
      throw new Error(results[0].error);
    }
    return results !== null;
  } finally {
    await fs.unlink(cachePath);
  }
}

/** Returns the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function readAndDelete(path: string): Promise<string> {
  try {
    return await fs.readFile(path, 'utf8');
  } finally {
    await fs.unlink(path);
  }
}

/** Offers every file type, since `quran_android.backup` has no registered one. */
async function pickFile(): Promise<PickedFile | null> {
  const results = await pick().catch(ignoreCancellation);
  if (!results) {
    return null;
  }
  const [{uri, size}] = results;
  const getCachePath = once(() => copyToCache(uri));
  return {
    // An Android document provider need not report a size.
    byteCount: size ?? (await fs.stat(await getCachePath())).size,
    readText: async () => readAndDelete(await getCachePath()),
  };
}

export const files: Files = {saveJsonFile, pickFile};
