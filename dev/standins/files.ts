import type {Files} from '../../src/types/filesDevice';

export interface FilesStandIn extends Files {
  /** The text of each saved file, by name. */
  savedFiles: Map<string, string>;
  /** Sets the text of the file that the picker returns; null makes the user cancel. */
  setPickedText(text: string | null): void;
}

export function createFilesStandIn(): FilesStandIn {
  const savedFiles = new Map<string, string>();
  let pickedText: string | null = null;
  return {
    savedFiles,
    setPickedText(text) {
      pickedText = text;
    },
    async saveJsonFile(fileName, text) {
      savedFiles.set(fileName, text);
      return true;
    },
    async pickFile() {
      const text = pickedText;
      if (text === null) {
        return null;
      }
      const byteCount = new TextEncoder().encode(text).length;
      return {byteCount, readText: async () => text};
    },
  };
}
