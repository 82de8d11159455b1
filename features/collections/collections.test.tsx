import { act, fireEvent, screen } from '@testing-library/react-native';
import { listStickerCollections, selectCollections } from '@/domain/collections';
import { buildCamera, buildCollection, buildCollectionItems } from '@/test/builders';
import { buildTextStickers, getCell, listCellTexts } from '@/test/gridScreen';
import '@/test/mockShelf';
import { getButton, pressButton, pressControl, pressElement } from '@/test/pressButton';
import { loadTestApp, renderScreen } from '@/test/renderScreen';

jest.useFakeTimers();

const camera = buildCamera();
const stickers = buildTextStickers(camera.id, ['Cat', 'Dog', 'Tram']);
const [cat, dog, tram] = stickers;
const pets = buildCollection({ name: 'Pets' });

function loadApp() {
  const collectionItems = buildCollectionItems(pets, [cat, dog]);
  return loadTestApp({ cameras: [camera], stickers, collections: [pets], collectionItems });
}

async function openPets() {
  const app = await loadApp();
  const { getRouteName } = await renderScreen(app.services, 'Collections');
  await pressButton('Pets, 2 stickers');
  return { ...app, getRouteName };
}

async function chooseMenuAction(name: string) {
  await pressButton('Collection options');
  await pressButton(name);
}

describe('Collections', () => {
  test('opens a new collection', async () => {
    const { services } = await loadTestApp();
    await renderScreen(services, 'Collections');
    await pressButton('New collection');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Coffee');
    await pressButton('Create');
    expect(screen.getByText('Nothing in this collection')).toBeOnTheScreen();
  });

  test('offers only the other stickers for adding', async () => {
    await openPets();
    await pressButton('Add stickers');
    expect(listCellTexts()).toEqual(['Tram']);
  });

  test('lists an added sticker', async () => {
    await openPets();
    await pressButton('Add stickers');
    fireEvent.press(getCell('Tram'));
    await pressButton('Add 1 sticker');
    expect(listCellTexts()).toEqual(['Cat', 'Dog', 'Tram']);
  });

  test('shows a new name in the list', async () => {
    await openPets();
    await chooseMenuAction('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Animals');
    await pressButton('Save');
    await pressButton('Back');
    expect(getButton('Animals, 2 stickers')).toBeOnTheScreen();
  });

  test('sets the chosen cover', async () => {
    const { getLibrary } = await openPets();
    await chooseMenuAction('Choose cover');
    await pressElement(getCell('Dog'));
    expect(selectCollections(getLibrary())[0].coverStickerId).toBe(dog.id);
  });

  test('restores the mosaic', async () => {
    const { stores, getLibrary } = await openPets();
    await act(() => stores.library.setCollectionCover(pets.id, dog.id));
    await pressButton('Choose cover');
    await pressButton('Use a mosaic');
    expect(selectCollections(getLibrary())[0].coverStickerId).toBeNull();
  });

  test('returns to the list after a confirmed deletion', async () => {
    await openPets();
    await chooseMenuAction('Delete collection');
    await pressButton('Delete collection');
    expect(screen.getByText('No collections yet')).toBeOnTheScreen();
  });
});

describe('Sticker Detail', () => {
  test('adds the sticker to a checked collection', async () => {
    const { services, getLibrary } = await loadApp();
    await renderScreen(services, 'StickerDetail', { stickerId: tram.id });
    await pressButton('Add to collection');
    await pressControl('checkbox', 'Pets');
    expect(listStickerCollections(getLibrary(), tram.id)).toEqual([pets]);
  });

  test('removes the sticker from an unchecked collection', async () => {
    const { services, getLibrary } = await loadApp();
    await renderScreen(services, 'StickerDetail', { stickerId: cat.id });
    await pressButton('Edit collections');
    await pressControl('checkbox', 'Pets');
    expect(listStickerCollections(getLibrary(), cat.id)).toEqual([]);
  });
});
