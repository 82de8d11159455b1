/** Shows a sticker's collections as chips, with a control that edits them. */
export function StickerCollections(_props: { stickerId: string }) {
  return null; // STARTER
}
