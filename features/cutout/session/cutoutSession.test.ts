import { MAX_UNDO_STEP_COUNT } from '@/domain/history';
import { readAlpha } from '@/imaging/alpha';
import { createPortableSegmenter } from '@/imaging/segmentation';
import { createTestServices } from '@/test/createTestServices';
import { getAlphaAt, importTestPhoto, segmentSquares } from '@/test/cutoutFixtures';
import { listStrokes, listSubjects } from './layers';
import { openCutoutSession } from './openCutoutSession';

const LEFT = { x: 30, y: 50 };
const MIDDLE = { x: 100, y: 50 };
const RIGHT = { x: 170, y: 50 };

const createDot = (mode, point, radius = 6) => ({ mode, points: [point], radius });

async function openSession() {
  const services = createTestServices();
  segmentSquares(services);
  const draft = await importTestPhoto(services);
  const reopenSession = () => openCutoutSession(services, draft);
  return { services, draft, reopenSession, session: await reopenSession() };
}

const getMask = (session) => session.store.getState().mask;
const getLayers = (session) => session.store.getState().history.present;
const listAlphas = (session, points) => points.map((point) => getAlphaAt(getMask(session), point));

describe('subjects', () => {
  test('a second subject is added to the first', async () => {
    const { session } = await openSession();

    await session.selectSubject(LEFT);
    await session.selectSubject(RIGHT);

    expect(listAlphas(session, [LEFT, MIDDLE, RIGHT])).toEqual([255, 0, 255]);
  });

  test('removing a subject keeps the part that another subject overlaps', async () => {
    const { session } = await openSession();
    const overlap = { x: 45, y: 50 };
    await session.selectSubject(LEFT);
    await session.selectSubject({ x: 60, y: 50 });

    await session.removeSubject(getLayers(session)[0].id);

    expect(listAlphas(session, [LEFT, overlap])).toEqual([0, 255]);
  });

  test('selecting a selected subject adds no step', async () => {
    const { session } = await openSession();
    await session.selectSubject(LEFT);

    await session.selectSubject(LEFT);

    expect(listSubjects(getLayers(session))).toHaveLength(1);
  });
});

describe('strokes', () => {
  test('an exact stroke changes only the pixels under the brush', async () => {
    const { session } = await openSession();

    await session.addStroke({ mode: 'keep', points: [LEFT, MIDDLE], radius: 5 }, false);

    const column = [44, 45, 54, 55].map((y) => ({ x: 70, y }));
    expect(listAlphas(session, column)).toEqual([0, 255, 255, 0]);
  });

  test('a snapped stroke gives the result of the segmenter, with no mask to start from', async () => {
    const { session } = await openSession();
    const stroke = createDot('keep', { x: 100, y: 38 }, 8);
    const expected = await createPortableSegmenter(session.photo).snapStroke(null, stroke, []);

    await session.addStroke(stroke, true);

    expect(readAlpha(getMask(session))).toEqual(readAlpha(expected));
  });

  test('a stroke drawn while the previous one is snapping is applied after it', async () => {
    const { session } = await openSession();
    const strokes = [createDot('keep', MIDDLE, 15), createDot('erase', MIDDLE)];

    await Promise.all([session.addStroke(strokes[0], true), session.addStroke(strokes[1], false)]);

    expect(listStrokes(getLayers(session))).toEqual(strokes);
    expect(listAlphas(session, [MIDDLE, { x: 110, y: 50 }])).toEqual([0, 255]);
  });

  test('a stroke is pending until the mask contains it', async () => {
    const { session } = await openSession();
    const counts = [];
    session.store.subscribe(({ pendingStrokes, history }) =>
      counts.push(pendingStrokes.length + history.present.length),
    );

    await session.addStroke(createDot('keep', MIDDLE), true);

    expect(new Set(counts)).toEqual(new Set([1]));
  });

  test('reset removes the strokes and keeps the subjects', async () => {
    const { session } = await openSession();
    await session.selectSubject(LEFT);
    await session.addStroke(createDot('erase', LEFT), false);
    await session.addStroke(createDot('keep', RIGHT), false);

    await session.removeStrokes();

    expect(listAlphas(session, [LEFT, RIGHT])).toEqual([255, 0]);
  });
});

describe('history', () => {
  test('undo and redo restore every pixel around a snapped stroke', async () => {
    const { session } = await openSession();
    await session.selectSubject(MIDDLE);
    const before = readAlpha(getMask(session));
    await session.addStroke(createDot('erase', { x: 110, y: 40 }), true);
    const after = readAlpha(getMask(session));

    await session.undoEdit();
    const undone = readAlpha(getMask(session));
    await session.redoEdit();

    expect(after).not.toEqual(before);
    expect([undone, readAlpha(getMask(session))]).toEqual([before, after]);
  });

  test('strokes older than the last 30 steps stay applied', async () => {
    const { session } = await openSession();
    const points = Array.from({ length: MAX_UNDO_STEP_COUNT + 2 }, (_, index) => ({
      x: 5 + 6 * index,
      y: 50,
    }));
    for (const point of points) await session.addStroke(createDot('keep', point, 2), false);

    await Promise.all(points.map(() => session.undoEdit()));

    expect(listAlphas(session, points.slice(0, 3))).toEqual([255, 255, 0]);
  });

  test('the mask and its undo and redo steps survive the end of the process', async () => {
    const { session, reopenSession } = await openSession();
    await session.selectSubject(LEFT);
    await session.addStroke(createDot('keep', MIDDLE), true);
    await session.addStroke(createDot('erase', LEFT), false);
    await session.undoEdit();

    const restored = await reopenSession();

    expect(restored.store.getState().history).toEqual(session.store.getState().history);
    expect(readAlpha(getMask(restored))).toEqual(readAlpha(getMask(session)));
  });

  test.each([0, 1, 2])(
    'the end of the process after %i writes loses only that edit',
    async (count) => {
      const { services, session, reopenSession } = await openSession();
      await session.selectSubject(LEFT);
      services.storage.failWrites('The process has ended.', count);

      await expect(session.addStroke(createDot('keep', MIDDLE), true)).rejects.toThrow();

      expect(listAlphas(await reopenSession(), [LEFT, MIDDLE])).toEqual([255, 0]);
    },
  );

  test('an edit that could not be stored is stored with the next one', async () => {
    const { services, session, reopenSession } = await openSession();
    services.storage.failWrites('ENOSPC');
    await expect(session.addStroke(createDot('keep', MIDDLE), true)).rejects.toThrow('ENOSPC');
    services.storage.onWrite = () => undefined;

    await session.selectSubject(LEFT);

    expect(listAlphas(await reopenSession(), [LEFT, MIDDLE])).toEqual([255, 255]);
  });

  test('a corrupt history file opens the photo with no edits', async () => {
    const { services, draft, session, reopenSession } = await openSession();
    await session.selectSubject(LEFT);
    const historyPath = `drafts/${draft.id}/cutout/history.json`;

    await services.documentFiles.writeBytes(historyPath, new TextEncoder().encode('{"layers":'));

    expect(getLayers(await reopenSession())).toEqual([]);
  });
});

describe('memory', () => {
  test('a replaced mask is disposed only after the canvas draws a newer one', async () => {
    const { session } = await openSession();
    const oldMask = getMask(session);
    const disposeMask = jest.spyOn(oldMask, 'dispose');
    await session.selectSubject(LEFT);

    session.disposeOlderMasks(oldMask);
    expect(disposeMask).not.toHaveBeenCalled();
    session.disposeOlderMasks(getMask(session));
    expect(disposeMask).toHaveBeenCalledTimes(1);
  });

  test('a session that closes during a stroke writes no more files', async () => {
    const { services, session } = await openSession();
    services.storage.onWrite = jest.fn();

    await Promise.all([session.addStroke(createDot('keep', MIDDLE), true), session.dispose()]);

    expect(services.storage.onWrite).not.toHaveBeenCalled();
  });
});
