export interface OutgoingFile {
  /** The stored file's path, relative to the document directory. */
  path: string;
  /** The name, with its extension, that the recipient sees. It is safe on every file system: see lib/file-name. */
  name: string;
  mimeType: string;
}

/** Each method makes its own copies, so the caller may delete a file once the method has resolved. */
export interface FileSharing {
  /**
   * Opens the share sheet with `files`, whose names must differ.
   * Rejects with CancelledError where the system reports that the user closed the sheet.
   */
  shareFiles(files: OutgoingFile[]): Promise<void>;
  /** Adds videos and images to the gallery. Rejects with PermissionDeniedError. */
  saveToGallery(files: OutgoingFile[]): Promise<void>;
  /** Asks for a directory and copies `files` into it without replacing any. Rejects with CancelledError. */
  saveToDirectory(files: OutgoingFile[]): Promise<void>;
}

export interface SharingServices {
  sharing: FileSharing;
}
