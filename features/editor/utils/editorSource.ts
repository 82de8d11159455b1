import type { Draft } from '@/domain/draft';
import { decodeImage } from '@/imaging/images';
import { createCutout } from '@/imaging/rendering/cutout';
import { runWithResources } from '@/imaging/rendering/resources';
import { createSceneBuilder } from '@/imaging/rendering/scene';
import { createStylePreviews } from '@/imaging/rendering/stylePreviews';
import type { FileStorage } from '@/services/files/FileStorage';

/** Prepares the draft's cutout once, for the live preview, the option thumbnails and the save. */
export async function loadEditorSource(
  files: FileStorage,
  { workingPath, maskPath }: Pick<Draft, 'workingPath' | 'maskPath'>,
) {
  if (!maskPath) throw new Error('draft.maskPath must be set before the editor opens.');
  const [photoBytes, maskBytes] = await Promise.all(
    [workingPath, maskPath].map((path) => files.readBytes(path)),
  );
  const cutout = runWithResources((track) =>
    createCutout(track(decodeImage(photoBytes)), track(decodeImage(maskBytes))),
  );
  const sceneBuilder = createSceneBuilder(cutout);
  const stylePreviews = createStylePreviews(cutout);
  return {
    maskBytes,
    sceneBuilder,
    stylePreviews,
    dispose: (): void => [stylePreviews, sceneBuilder, cutout].forEach((part) => part.dispose()),
  };
}

export type EditorSource = Awaited<ReturnType<typeof loadEditorSource>>;
