import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { selectCollections, selectCollectionStickers } from '@/domain/collections';
import type { Sticker } from '@/domain/records';
import { selectCameraStickers, selectStickers } from '@/domain/selectors';
import { buildCamera, buildCollection, buildCollectionItems, buildStickers } from '@/test/builders';
import { purchasePro } from '@/test/entitlement';
import { buildTextStickers, getCell, listCellTexts, selectCells } from '@/test/gridScreen';
import { mockBackButton } from '@/test/mockBackButton';
import '@/test/mockShelf';
import { pressButton, pressElement } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

const cameras = ['Home', 'Travel', 'Spare'].map((name, sortIndex) =>
  buildCamera({ name, sortIndex }),
);
const [home, travel, spare] = cameras;
const [cat, dog] = buildTextStickers(home.id, ['Cat', 'Dog'], new Date(2020, 4, 2, 12).getTime());
const [tram] = buildTextStickers(travel.id, ['Tram'], new Date(2020, 4, 1, 12).getTime());
const pets = buildCollection({ name: 'Pets' });

async function renderGrid(stickers: Sticker[] = [cat, dog, tram]) {
  const pressBack = mockBackButton();
  const collectionItems = buildCollectionItems(pets, [cat]);
  const app = await loadTestApp({ cameras, stickers, collections: [pets], collectionItems });
  return { ...app, ...(await renderScreen(app.services, 'StickerGrid')), pressBack };
}

async function typeQuery(query: string) {
  await pressButton('Search stickers');
  fireEvent.changeText(screen.getByLabelText('Search stickers'), query);
}

describe('browsing', () => {
  test('offers to create a sticker when there is none', async () => {
    await renderGrid([]);
    await pressButton('Create a sticker');
    expect(screen.getByText('Choose from library')).toBeOnTheScreen();
  });

  test('opens a sticker on a tap', async () => {
    const { navigationRef } = await renderGrid();
    await pressElement(getCell('Dog'));
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ stickerId: dog.id });
  });

  test.each([
    ['Travel, camera', ['Tram']],
    ['Pets, collection', ['Cat']],
  ])('filters by the chip %p', async (chipName, expectedTexts) => {
    await renderGrid();
    await pressButton(chipName);
    expect(listCellTexts()).toEqual(expectedTexts);
  });

  test('explains an empty chip', async () => {
    await renderGrid();
    await pressButton('Spare, camera');
    expect(screen.getByText('Nothing on this camera')).toBeOnTheScreen();
  });

  test('returns to All when the chosen collection is deleted', async () => {
    const { stores } = await renderGrid();
    await pressButton('Pets, collection');
    await act(() => stores.library.deleteCollection(pets.id));
    expect(listCellTexts()).toEqual(['Cat', 'Dog', 'Tram']);
  });

  test('lists the search results', async () => {
    await renderGrid();
    await typeQuery('pets');
    expect(listCellTexts()).toEqual(['Cat']);
  });

  test('widens a search without results to all stickers', async () => {
    await renderGrid();
    await pressButton('Travel, camera');
    await typeQuery('dog');
    expect(screen.getByText('No results for “dog”')).toBeOnTheScreen();
    await pressButton('Search all stickers');
    expect(listCellTexts()).toEqual(['Dog']);
  });

  test('mounts only the cells near the viewport', async () => {
    await renderGrid(buildTextStickers(home.id, Array(2000).fill('Cat')));
    expect(listCellTexts().length).toBeGreaterThan(0);
    expect(listCellTexts().length).toBeLessThan(100);
  });
});

describe('selecting', () => {
  test('starts with a long press', async () => {
    await renderGrid();
    fireEvent(getCell('Cat'), 'longPress');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('selects a whole day', async () => {
    await renderGrid();
    await selectCells();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Whole day: May 2, 2020' }));
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('renders only the thumbnail of the cell that changed', async () => {
    const { services } = await renderGrid();
    await selectCells('Cat');
    const getUri = jest.spyOn(services.documentFiles, 'getUri');
    fireEvent.press(getCell('Dog'));
    expect(new Set(getUri.mock.calls.flat())).toEqual(new Set([dog.thumbPath]));
  });

  test('leaves selection, then search, then the screen on Android’s back button', async () => {
    const { pressBack, getRouteName } = await renderGrid();
    await typeQuery('cat');
    await selectCells('Cat');
    pressBack();
    expect(screen.getByDisplayValue('cat')).toBeOnTheScreen();
    pressBack();
    expect(listCellTexts()).toHaveLength(3);
    pressBack();
    expect(getRouteName()).toBe('Shelf');
  });
});

describe('batch actions', () => {
  test('deletes after a confirmation', async () => {
    const { getLibrary } = await renderGrid();
    await selectCells('Cat', 'Tram');
    await pressButton('Delete');
    expect(selectStickers(getLibrary())).toHaveLength(3);
    await pressButton('Delete');
    expect(listCellTexts()).toEqual(['Dog']);
  });

  test('deletes a sticker whose missing image shows a placeholder', async () => {
    const { getLibrary } = await renderGrid([cat]);
    for (const image of getCell('Cat').findAllByType(Image)) fireEvent(image, 'error');
    expect(screen.getByLabelText('Image missing')).toBeOnTheScreen();

    await selectCells('Cat');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(selectStickers(getLibrary())).toEqual([]);
  });

  test('does not delete a selected sticker that a chip hides', async () => {
    const { getLibrary } = await renderGrid();
    await selectCells('Cat', 'Tram');
    await pressButton('Travel, camera');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(selectStickers(getLibrary())).toEqual([cat, dog]);
  });

  test('reports a failed write and keeps the selection', async () => {
    const { services } = await renderGrid();
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    services.storage.failWrites('Write failed.');
    await selectCells('Cat', 'Dog');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    warn.mockRestore();
  });

  test('adds to an existing collection', async () => {
    const { getLibrary } = await renderGrid();
    await selectCells('Cat', 'Dog');
    await pressButton('Add to collection');
    await pressButton(/^Pets/);
    expect(selectCollectionStickers(getLibrary(), pets.id)).toEqual([cat, dog]);
  });

  test('adds to a newly created collection', async () => {
    const { getLibrary } = await renderGrid();
    await selectCells('Tram');
    await pressButton('Add to collection');
    await pressButton('New collection');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lisbon');
    await pressButton('Create');
    const lisbon = selectCollections(getLibrary()).find(({ name }) => name === 'Lisbon');
    expect(selectCollectionStickers(getLibrary(), lisbon?.id ?? '')).toEqual([tram]);
  });

  test('removes from the listed collection', async () => {
    const { getLibrary } = await renderGrid();
    await pressButton('Pets, collection');
    await selectCells('Cat');
    await pressButton('Remove from collection');
    expect(selectCollectionStickers(getLibrary(), pets.id)).toEqual([]);
  });
});

describe('moving', () => {
  async function moveToTravel(travelStickerCount: number) {
    const travelStickers = buildStickers(travelStickerCount, { cameraId: travel.id, createdAt: 0 });
    const { getLibrary } = await renderGrid([cat, dog, ...travelStickers]);
    await selectCells('Cat', 'Dog');
    await pressButton('Move to camera');
    await pressButton(/^Travel/);
    return (cameraId: string) => selectCameraStickers(getLibrary(), cameraId).length;
  }

  test('fills a camera up to the free limit', async () => {
    const countStickers = await moveToTravel(22);
    expect(countStickers(travel.id)).toBe(24);
  });

  test('moves nothing and keeps the selection when the paywall is closed', async () => {
    const countStickers = await moveToTravel(23);
    await pressButton('Close');
    expect(countStickers(travel.id)).toBe(23);
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('moves to the camera with room that is chosen on the paywall', async () => {
    const countStickers = await moveToTravel(23);
    await pressButton('Use another camera');
    await pressButton(/^Spare/);
    expect(countStickers(spare.id)).toBe(2);
  });

  test('completes the move after a purchase', async () => {
    const countStickers = await moveToTravel(23);
    await purchasePro();
    expect(countStickers(travel.id)).toBe(25);
  });
});
