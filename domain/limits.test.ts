import { buildCamera, buildLibrary, buildStickers } from '@/test/builders';
import { checkAddCamera, checkAddSticker, checkMoveStickers } from './limits';

function buildShelf(...stickerCounts) {
  const cameras = stickerCounts.map((_, sortIndex) => buildCamera({ sortIndex }));
  const stickers = cameras.map(({ id }, index) =>
    buildStickers(stickerCounts[index], { cameraId: id }),
  );
  const stickerIds = stickers.map((group) => group.map(({ id }) => id));
  return { cameras, stickerIds, library: buildLibrary({ cameras, stickers: stickers.flat() }) };
}

test('a third camera is allowed', () => {
  expect(checkAddCamera(buildShelf(0, 0).library)).toBeNull();
});

test('a fourth camera is refused', () => {
  expect(checkAddCamera(buildShelf(0, 0, 0).library)).toEqual({ kind: 'cameraLimit' });
});

test('deleted cameras do not count', () => {
  const cameras = [buildCamera(), buildCamera(), buildCamera({ deleted: true })];

  expect(checkAddCamera(buildLibrary({ cameras }))).toBeNull();
});

test('a 24th sticker is allowed', () => {
  const { library, cameras } = buildShelf(23);

  expect(checkAddSticker(library, cameras[0].id)).toBeNull();
});

test('a 25th sticker is refused with the cameras that have room', () => {
  const { library, cameras } = buildShelf(24, 24, 23);

  expect(checkAddSticker(library, cameras[0].id)).toEqual({
    kind: 'stickerLimit',
    cameraId: cameras[0].id,
    camerasWithRoom: [cameras[2]],
  });
});

test('deleted stickers do not count', () => {
  const camera = buildCamera();
  const stickers = buildStickers(24, { cameraId: camera.id, deleted: true });

  expect(checkAddSticker(buildLibrary({ cameras: [camera], stickers }), camera.id)).toBeNull();
});

test('over the limit, adding to an empty camera is refused with what to remove', () => {
  const { library, cameras } = buildShelf(26, 0, 0, 0, 0);

  expect(checkAddSticker(library, cameras[1].id)).toEqual({
    kind: 'overLimit',
    excessCameraCount: 2,
    overfullCameras: [{ camera: cameras[0], excessStickerCount: 2 }],
  });
});

test('a second camera is refused while the first is over the limit', () => {
  expect(checkAddCamera(buildShelf(25).library)).toMatchObject({ kind: 'overLimit' });
});

test('over the limit, a move into a camera with room is allowed', () => {
  const { library, cameras, stickerIds } = buildShelf(26, 0, 0, 0);

  expect(checkMoveStickers(library, cameras[1].id, stickerIds[0].slice(0, 2))).toBeNull();
});

test('a refused move offers neither its source nor a camera with too little room', () => {
  const { library, cameras, stickerIds } = buildShelf(3, 22, 21);

  expect(checkMoveStickers(library, cameras[1].id, stickerIds[0])).toMatchObject({
    camerasWithRoom: [cameras[2]],
  });
});

test('stickers that are already on the target camera are not counted twice', () => {
  const { library, cameras, stickerIds } = buildShelf(1, 23);

  expect(checkMoveStickers(library, cameras[1].id, stickerIds.flat())).toBeNull();
});
