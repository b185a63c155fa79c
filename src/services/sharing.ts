export interface FileDescription {
  /** The name that the recipient sees, with its extension. Build it with `toFileName`. */
  fileName: string;
  contentType: string;
}

export interface SharedFile extends FileDescription {
  uri: string;
}

/** The platform's share sheet and file viewer. Dismissing either is not an error. */
export interface Sharing {
  /** `title` becomes the subject when the keeper picks a mail app. */
  shareText(text: string, title: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Rejects when no installed app can show the file. */
  openFile(file: SharedFile): Promise<void>;
}
