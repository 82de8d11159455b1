export interface PngFile {
  /** A result of `createFileName`. */
  fileName: string;
  bytes: Uint8Array;
}

export interface SharingService {
  /** Opens the share sheet, and resolves when it has closed. */
  sharePng(file: PngFile): Promise<void>;
  /** Adds the file to the photo library. Asks for add-only permission if it is needed. */
  saveToPhotos(file: PngFile): Promise<'saved' | 'denied'>;
  copyToClipboard(file: PngFile): Promise<void>;
}
