import { buildCamera, buildLibrary } from '@/test/builders';
import { applyChanges, reviseRecord } from './changes';

test('a revision is newer than its base when the clock is behind', () => {
  expect(reviseRecord(buildCamera({ updatedAt: 5000 }), {}, 1000).updatedAt).toBe(5001);
});

test('a table without changes keeps its identity', () => {
  const library = buildLibrary({});

  expect(applyChanges(library, { cameras: [buildCamera()] }).stickers).toBe(library.stickers);
});
