import type { Sticker } from '@/domain/records';
import { formatDate } from './dates';
import { i18n } from './index';

/** Returns the sticker's accessibility label. */
export function describeSticker({ createdAt, style }: Sticker): string {
  const date = formatDate(createdAt, 'PPp');
  return style?.text
    ? i18n.t('common.stickerLabelWithText', { text: style.text, date })
    : i18n.t('common.stickerLabel', { date });
}
