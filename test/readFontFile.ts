import { readFile } from 'node:fs/promises';

/** Reads a font by its file name, such as `DMSerifDisplay_400Regular`, from its npm package. */
export async function readFontFile(family: string): Promise<Uint8Array> {
  const [name, weight] = family.split('_');
  const packageName = name
    .replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z])/g, '$1$3-$2$4')
    .toLowerCase();
  const path = `node_modules/@expo-google-fonts/${packageName}/${weight}/${family}.ttf`;
  return new Uint8Array(await readFile(path));
}
