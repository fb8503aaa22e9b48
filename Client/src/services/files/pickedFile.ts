export interface PickedFile {
  uri: string;
  name: string;
}

export interface Upload {
  file?: PickedFile;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}
