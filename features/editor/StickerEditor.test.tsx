import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { DEFAULT_STYLE } from '@/domain/style';
import { encodePng } from '@/imaging/images';
import '@/test/mockShelf';
import { drawSquareImage } from '@/test/stickerPixels';
import { createTestServices } from '@/test/createTestServices';
import { grantPro } from '@/test/entitlement';
import { openNewStickerEditor, openSavedStickerEditor } from '@/test/openEditorScreen';
import { getButton, pressButton, pressControl } from '@/test/pressButton';
import { loadTestApp } from '@/test/renderScreen';

jest.useFakeTimers();

const FAMILY_EMOJI = '👨‍👩‍👧';

async function typeText(text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Your text'), text));
}

test('Pro tabs and filters are locked for a free user and unlocked with Pro', async () => {
  const { services } = await openNewStickerEditor();
  expect(screen.getAllByTestId('lock-badge')).toHaveLength(5 + 8);

  await grantPro(services);

  expect(screen.queryByTestId('lock-badge')).toBeNull();
});

test('undo and redo step through the changes', async () => {
  await openNewStickerEditor();
  await pressControl('radio', 'Warm');
  await pressControl('radio', 'Mono');

  await pressButton('Undo');
  expect(screen.getByRole('radio', { name: 'Warm' })).toBeChecked();

  await pressButton('Redo');
  expect(screen.getByRole('radio', { name: 'Mono' })).toBeChecked();
});

test('a reset can be undone', async () => {
  const { getDraft } = await openNewStickerEditor({ filterId: 'cool', outlineWidth: 5 });

  await pressButton('Reset');
  expect(getDraft().style).toEqual(DEFAULT_STYLE);

  await pressButton('Undo');
  expect(getDraft().style).toMatchObject({ filterId: 'cool', outlineWidth: 5 });
});

test('choosing an outline color while the width is 0 shows the outline', async () => {
  const { getDraft } = await openNewStickerEditor();

  await pressControl('tab', /^Outline/);
  await pressControl('radio', 'Blue');

  expect(getDraft().style).toMatchObject({ outlineColor: '#8FB8DE', outlineWidth: 12 });
});

test('pasted text is cut at 40 characters as the user sees them', async () => {
  const { getDraft } = await openNewStickerEditor();
  await pressControl('tab', /^Text/);

  await typeText(FAMILY_EMOJI.repeat(45));

  expect(getDraft().style.text).toBe(FAMILY_EMOJI.repeat(40));
  expect(screen.getByText('40/40')).toBeVisible();
});

test('typing into the middle of full text loses none of it', async () => {
  const text = `${'a'.repeat(39)}z`;
  const { getDraft } = await openNewStickerEditor({ text });
  await pressControl('tab', /^Text/);

  await typeText(`b${text}`);

  expect(getDraft().style.text).toBe(text);
});

test('the keyboard leaves only the sticker and the text field', async () => {
  await openNewStickerEditor();
  await pressControl('tab', /^Text/);

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.getByLabelText('Your text')).toBeVisible();
  expect(screen.getByLabelText('Sticker preview')).toBeVisible();
});

test('holding the sticker shows the plain cutout until it is released', async () => {
  await openNewStickerEditor({ filterId: 'mono' });
  const preview = screen.getByLabelText('Sticker preview');

  fireEvent(preview, 'longPress');
  expect(screen.getByText('Plain cutout')).toBeVisible();

  fireEvent(preview, 'pressOut');
  expect(screen.queryByText('Plain cutout')).toBeNull();
});

test('a change ends the comparison that its button started', async () => {
  await openNewStickerEditor({ filterId: 'mono' });
  await pressButton('Compare with the plain cutout');
  expect(screen.getByText('Plain cutout')).toBeVisible();

  await pressControl('radio', 'Warm');

  expect(screen.queryByText('Plain cutout')).toBeNull();
});

test('the style survives the end of the process', async () => {
  const { services } = await openNewStickerEditor();
  await pressControl('radio', 'Faded');

  const { stores } = await loadTestApp({}, createTestServices(services.storage));

  expect(stores.draft.getState().draft.style.filterId).toBe('faded');
});

describe('with a saved sticker', () => {
  test('leaving without changes asks nothing', async () => {
    const { getDraft, waitForRoute } = await openSavedStickerEditor({ filterId: 'warm' });

    await pressButton('Back');

    await waitForRoute('Shelf');
    expect(getDraft()).toBeNull();
  });

  test('leaving with changes asks before it discards them', async () => {
    const { sticker, listStickers, waitForRoute } = await openSavedStickerEditor();
    await pressControl('radio', 'Mono');

    await pressButton('Back');
    await pressButton('Discard');

    await waitForRoute('Shelf');
    expect(listStickers()).toEqual([sticker]);
  });

  test('"Refine cutout" opens Cutout', async () => {
    const { getDraft, waitForRoute } = await openSavedStickerEditor();

    await pressButton('Refine cutout');

    await waitForRoute('Cutout');
    expect(getDraft().step).toBe('cutout');
  });

  test('the save uses the mask that Cutout returned', async () => {
    const { services, stores, listStickers, waitForRoute } = await openSavedStickerEditor();
    const mask = drawSquareImage(128, (canvas, paint) =>
      canvas.drawRect({ x: 0, y: 0, width: 20, height: 10 }, paint),
    );
    await services.documentFiles.writeBytes('refined.png', encodePng(mask));

    await act(() => stores.draft.updateDraft({ maskPath: 'refined.png' }));
    await pressButton('Save sticker');

    await waitForRoute('Shelf');
    expect(listStickers()).toMatchObject([{ width: 52, height: 42 }]);
  });

  test('an unreadable photo is reported, and can be tried again', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { services, stores, sticker } = await openSavedStickerEditor();
    jest
      .spyOn(services.documentFiles, 'readBytes')
      .mockRejectedValueOnce(new Error('Read failed.'));

    await act(() => stores.draft.updateDraft({ maskPath: sticker.maskPath }));
    expect(await screen.findByText(/Your saved sticker hasn’t changed/)).toBeVisible();

    await pressButton('Try again');
    await waitFor(() => expect(getButton('Save sticker')).toBeEnabled());
    warn.mockRestore();
  });
});
