import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/createTestServices';
import { App } from './App';

const mockEvaluatedModules = [];

function mockRecordEvaluation(path) {
  mockEvaluatedModules.push(path);
  return jest.requireActual(path);
}

jest.mock('@/features/cutout/CutoutWorkspace', () =>
  mockRecordEvaluation('@/features/cutout/CutoutWorkspace'),
);
jest.mock('@/features/editor/StickerEditor', () =>
  mockRecordEvaluation('@/features/editor/StickerEditor'),
);
jest.mock('@/features/paywall/Paywall', () => mockRecordEvaluation('@/features/paywall/Paywall'));
jest.mock('@/features/shelf/CameraShelf', () =>
  mockRecordEvaluation('@/features/shelf/CameraShelf'),
);
jest.mock('@/imaging/rendering/renderSticker', () =>
  mockRecordEvaluation('@/imaging/rendering/renderSticker'),
);
jest.mock('@/imaging/segmentation', () => mockRecordEvaluation('@/imaging/segmentation'));

test('showing the shelf evaluates no other screen, the renderer or the segmenter', async () => {
  render(<App services={createTestServices()} />);

  await screen.findByText('Make your first sticker.');

  expect(mockEvaluatedModules).toEqual(['@/features/shelf/CameraShelf']);
});
