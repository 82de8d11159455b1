export type PhotoImportFailure = 'empty' | 'truncated' | 'tooLarge' | 'unreadable';

/** The picked file cannot be used, for a reason that the user is told. */
export class PhotoImportError extends Error {
  constructor(
    readonly reason: PhotoImportFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PhotoImportError';
  }
}
