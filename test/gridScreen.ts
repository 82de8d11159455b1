import './mockFlashList';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Sticker } from '@/domain/records';
import { DEFAULT_STYLE } from '@/domain/style';
import { BASE_TIME, buildSticker } from './builders';
import { pressButton } from './pressButton';

const CELL_LABEL = /^Sticker “(.*)” from/;

/** Returns one sticker per text, newest first. The texts identify the cells. */
export function buildTextStickers(cameraId: string, texts: string[], createdAt = BASE_TIME) {
  return texts.map((text, index): Sticker =>
    buildSticker({ cameraId, style: { ...DEFAULT_STYLE, text }, createdAt: createdAt - index }),
  );
}

/** FlashList recycles rows, so their order in the tree is not their order on screen. */
export function listCellTexts(): string[] {
  const labels = screen
    .queryAllByLabelText(CELL_LABEL)
    .map((cell) => cell.props.accessibilityLabel);
  return labels.map((label: string) => CELL_LABEL.exec(label)?.[1] ?? '').sort();
}

export function getCell(text: string) {
  return screen.getByLabelText(new RegExp(`^Sticker “${text}” from`));
}

export async function selectCells(...texts: string[]) {
  await pressButton('Select');
  for (const text of texts) fireEvent.press(getCell(text));
}
