import { screen } from '@testing-library/react-native';
import { findAlphaBounds } from '@/imaging/alpha';
import { createPortableSegmentation } from '@/services/segmentation/portableSegmentation';
import { encodeSubjectPhoto } from '@/test/cutoutFixtures';
import { holdStage, pinchStage } from '@/test/cutoutGestures';
import '@/test/mockShelf';
import { openCutoutScreen } from '@/test/openCutoutScreen';
import { addExif } from '@/test/photoFixtures';

jest.mock('@/features/editor/StickerEditor', () => ({ StickerEditor: () => null }));

const LANDSCAPE = { width: 200, height: 100 };
const PORTRAIT = { width: 100, height: 200 };
const SUBJECT_SIDE = 40;

// The upright photo is 200 × 100 px with its subject centered at (50, 35). Each row gives the
// stored size and the subject's stored center for one EXIF orientation.
const ORIENTATIONS = [
  [1, LANDSCAPE, { x: 50, y: 35 }],
  [2, LANDSCAPE, { x: 150, y: 35 }],
  [3, LANDSCAPE, { x: 150, y: 65 }],
  [4, LANDSCAPE, { x: 50, y: 65 }],
  [5, PORTRAIT, { x: 35, y: 50 }],
  [6, PORTRAIT, { x: 35, y: 150 }],
  [7, PORTRAIT, { x: 65, y: 150 }],
  [8, PORTRAIT, { x: 65, y: 50 }],
];

function encodeOrientedPhoto(orientation, size, { x, y }) {
  const [left, top] = [x - SUBJECT_SIDE / 2, y - SUBJECT_SIDE / 2];
  const rect = { x: left, y: top, width: SUBJECT_SIDE, height: SUBJECT_SIDE };
  return addExif(encodeSubjectPhoto(rect, size), orientation);
}

async function openOrientedPhoto(orientation, size, center) {
  const cutout = await openCutoutScreen(encodeOrientedPhoto(orientation, size, center));
  const { segmentSubject } = createPortableSegmentation(cutout.services);
  cutout.services.segmentation.segmentSubject = jest.fn(segmentSubject);
  return cutout;
}

async function expectUprightSubject({ services, finishCutout }) {
  await screen.findByText('Subject lifted');
  const { x, y, width, height } = findAlphaBounds(await finishCutout());
  expect(services.segmentation.segmentSubject.mock.calls[0][1]).toEqual({ x: 50, y: 35 });
  expect(x + width / 2).toBeCloseTo(50, -1);
  expect(y + height / 2).toBeCloseTo(35, -1);
}

test.each(ORIENTATIONS)(
  'with EXIF orientation %i the mask lies under an off-center finger',
  async (orientation, size, center) => {
    const cutout = await openOrientedPhoto(orientation, size, center);

    await holdStage({ x: 100, y: 170 });

    await expectUprightSubject(cutout);
  },
);

test('on a zoomed photo the mask lies under the finger', async () => {
  const cutout = await openOrientedPhoto(...ORIENTATIONS[5]);
  await pinchStage({ x: 40, y: 120 }, 3);

  await holdStage({ x: 220, y: 270 });

  await expectUprightSubject(cutout);
});

test('a hold on a plain background says that no subject was found', async () => {
  await openOrientedPhoto(...ORIENTATIONS[0]);

  await holdStage({ x: 300, y: 240 });

  expect(await screen.findByText('No subject found here — try another spot.')).toBeOnTheScreen();
});
