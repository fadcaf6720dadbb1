export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The system's file picker. */
export interface Files {
  /** Resolves to false if the user cancels. */
  saveJsonFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
