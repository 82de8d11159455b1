import fc from 'fast-check';
import { buildCamera, buildSticker } from '@/test/builders';
import { isNewerRecord, mergeRecords } from './merge';

const camera = buildCamera({ updatedAt: 100 });

test('the later edit wins', () => {
  const laterCamera = { ...camera, name: 'A', updatedAt: 101 };

  expect([isNewerRecord(laterCamera, camera), isNewerRecord(camera, laterCamera)]).toEqual([
    true,
    false,
  ]);
});

test('a deletion wins over a later edit', () => {
  const tombstone = { ...camera, deleted: true, updatedAt: 1 };

  expect([isNewerRecord(tombstone, camera), isNewerRecord(camera, tombstone)]).toEqual([
    true,
    false,
  ]);
});

test('a copy with another key order is not newer', () => {
  const copy = Object.fromEntries(Object.entries(camera).reverse());

  expect([isNewerRecord(copy, camera), isNewerRecord(camera, copy)]).toEqual([false, false]);
});

test('merging gives the same result in any order, also when the times are equal', () => {
  const sticker = buildSticker({ cameraId: camera.id });
  const versionArbitrary = fc
    .record({
      updatedAt: fc.nat(1),
      deleted: fc.boolean(),
      width: fc.constantFrom(9, 10, 100),
      placement: fc.option(fc.nat(2).map((u) => ({ ...sticker.placement, u }))),
    })
    .map((fields) => ({ stickers: [{ ...sticker, ...fields }] }));
  const ordersArbitrary = fc
    .array(versionArbitrary)
    .chain((versions) =>
      fc.tuple(
        fc.constant(versions),
        fc.shuffledSubarray(versions, { minLength: versions.length }),
      ),
    );

  fc.assert(
    fc.property(ordersArbitrary, ([versions, shuffledVersions]) => {
      expect(mergeRecords(shuffledVersions)).toEqual(mergeRecords(versions));
    }),
    { seed: 1 },
  );
});
