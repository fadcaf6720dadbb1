import {fonts} from '../../src/theme';

/** Phones have their fonts from the first frame, so the preview waits for them too. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    [...Object.values(fonts), 'MaterialDesignIcons'].map(async family =>
      document.fonts.add(
        await new FontFace(family, `url(/${family}.ttf)`).load(),
      ),
    ),
  );
}
