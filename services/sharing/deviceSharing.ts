import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { createId } from '@/domain/ids';
import type { StorageServices } from '../AppServices';
import type { PngFile, SharingService } from './SharingService';

const SHARE_DIRECTORY = 'shares';
const EXPORT_DIRECTORY = 'exports';

/** Android's media library finds a file's MIME type only if its URI has no such punctuation. */
function escapePunctuation(uri: string): string {
  return uri.replace(/[!$&'+,;=@~]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
}

export function createDeviceSharing({ cacheFiles }: StorageServices): SharingService {
  /** Each file has its own subdirectory, so a receiving app never sees one URI with two contents. */
  async function writeFile(directory: string, { fileName, bytes }: PngFile): Promise<string> {
    const path = `${directory}/${createId()}/${fileName}`;
    await cacheFiles.writeBytes(path, bytes);
    return cacheFiles.getUri(path);
  }

  async function withTemporaryFile(file: PngFile, readFile: (uri: string) => Promise<unknown>) {
    try {
      await readFile(await writeFile(EXPORT_DIRECTORY, file));
    } finally {
      await cacheFiles.removeDirectory(EXPORT_DIRECTORY);
    }
  }

  return {
    async sharePng(file) {
      // An Android app may read a file after the sheet has closed, so it stays until the next share.
      await cacheFiles.removeDirectory(SHARE_DIRECTORY);

      const uri = await writeFile(SHARE_DIRECTORY, file);
      await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    },

    async saveToPhotos(file) {
      const isWriteOnly = true;
      const { granted } = await MediaLibrary.requestPermissionsAsync(isWriteOnly, []);
      if (!granted) return 'denied';
      await withTemporaryFile(file, (uri) => MediaLibrary.Asset.create(escapePunctuation(uri)));
      return 'saved';
    },

    copyToClipboard: (file) =>
      withTemporaryFile(file, async (uri) => Clipboard.setImageAsync(await new File(uri).base64())),
  };
}
