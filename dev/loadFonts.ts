import { Buffer } from 'buffer/';
import type { FontLoader } from '../src/platform/types';
import { fontFamilies } from '../src/shared/theme/tokens';

async function loadFont(name: string): Promise<[string, ArrayBuffer]> {
  const response = await fetch(`/preview/fonts/${name}.ttf`);
  const bytes = await response.arrayBuffer();
  document.fonts.add(await new FontFace(name, bytes).load());
  return [name, bytes];
}

/** A phone has its fonts in the app bundle, so the preview loads them first and then needs no network. */
export async function loadFonts(): Promise<FontLoader> {
  const names = [...Object.values(fontFamilies), 'Feather'];
  const bytesByName = Object.fromEntries(
    await Promise.all(names.map(loadFont)),
  );
  return {
    readFontBase64: async name =>
      Buffer.from(bytesByName[name]).toString('base64'),
  };
}
