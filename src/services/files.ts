export interface PickedFile {
  /** A copy in the system's cache. */
  uri: string;
  name: string;
  /** Empty when the system does not know the type. */
  contentType: string;
  byteCount: number | null;
}

export interface PickFilesOptions {
  /** The default allows every type. */
  contentTypes?: string[];
  isMultiple?: boolean;
}

/** The system's file picker, and the contents of picked files and media files. */
export interface Files {
  /** A cancelled picker resolves to no files. */
  pickFiles(options?: PickFilesOptions): Promise<PickedFile[]>;
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** For printed HTML, which cannot load a local file on iOS. */
  readDataUri(uri: string, contentType: string): Promise<string>;
}
