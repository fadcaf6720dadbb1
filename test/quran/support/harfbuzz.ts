import {readFileSync} from 'node:fs';
import createBidi from 'bidi-js';

const WASM_PATHS = {
  /** Like the HarfBuzz of Android 7 to 12, it reverses a left-to-right run of Arabic digits before shaping. */
  legacy: 'node_modules/harfbuzzjs-legacy/hb.wasm',
  current: 'node_modules/harfbuzzjs/dist/harfbuzz.wasm',
};
export type HarfBuzzVersion = keyof typeof WASM_PATHS;

const HB_DIRECTION = {ltr: 4, rtl: 5};
const HB_MEMORY_MODE_WRITABLE = 2;
/** `hb_glyph_info_t` is five 32-bit fields, of which the glyph id is the first. */
const GLYPH_INFO_FIELD_COUNT = 5;
const HEAP_PAGE_COUNT = 400;
const BIDI_CONTROL = /[\u202a-\u202e]/;

const bidi = createBidi();

export interface TextRun {
  text: string;
  direction: keyof typeof HB_DIRECTION;
}

/** Splits a right-to-left paragraph as Android does: at each change of bidi level and at each bidi control. */
export function splitIntoRuns(paragraph: string): TextRun[] {
  const {levels} = bidi.getEmbeddingLevels(paragraph, 'rtl');
  const runs: TextRun[] = [];
  let runLevel: number | undefined;
  paragraph.split('').forEach((character, index) => {
    if (BIDI_CONTROL.test(character)) {
      runLevel = undefined;
    } else if (levels[index] === runLevel) {
      runs.at(-1)!.text += character;
    } else {
      runLevel = levels[index];
      runs.push({
        text: character,
        direction: levels[index] % 2 ? 'rtl' : 'ltr',
      });
    }
  });
  return runs;
}

/** Calls the C API directly, which both versions share. Jest cannot load the current wrapper's top-level await. */
function instantiateHarfBuzz(version: HarfBuzzVersion) {
  const module = new WebAssembly.Module(readFileSync(WASM_PATHS[version]));
  const imports = {};
  for (const {module: namespace, name} of WebAssembly.Module.imports(module)) {
    imports[namespace] ??= {};
    imports[namespace][name] = () => {
      throw new Error(`HarfBuzz called the unimplemented import ${name}`);
    };
  }
  const {exports} = new WebAssembly.Instance(module, imports);
  const hb = exports as Record<string, (...values: number[]) => number>;
  const memory = exports.memory as WebAssembly.Memory;
  memory.grow(HEAP_PAGE_COUNT);
  hb.__wasm_call_ctors?.();
  return {hb, memory};
}

/** Returns a function that shapes a run in the bundled font `family` and returns its glyph ids in logical order. */
export function createShaper(version: HarfBuzzVersion, family: string) {
  const {hb, memory} = instantiateHarfBuzz(version);
  function copyToHeap(bytes: Uint8Array) {
    const pointer = hb.malloc(bytes.length);
    new Uint8Array(memory.buffer).set(bytes, pointer);
    return pointer;
  }

  const file = readFileSync(`src/assets/fonts/${family}.ttf`);
  const blob = hb.hb_blob_create(
    copyToHeap(file),
    file.length,
    HB_MEMORY_MODE_WRITABLE,
    0,
    0,
  );
  const font = hb.hb_font_create(hb.hb_face_create(blob, 0));

  return function shapeRun({text, direction}: TextRun): number[] {
    const bytes = Buffer.from(text);
    const pointer = copyToHeap(bytes);
    const buffer = hb.hb_buffer_create();
    hb.hb_buffer_add_utf8(buffer, pointer, bytes.length, 0, bytes.length);
    hb.hb_buffer_guess_segment_properties(buffer);
    hb.hb_buffer_set_direction(buffer, HB_DIRECTION[direction]);
    hb.hb_shape(font, buffer, 0, 0);
    const fields = new Uint32Array(
      memory.buffer,
      hb.hb_buffer_get_glyph_infos(buffer, 0),
      hb.hb_buffer_get_length(buffer) * GLYPH_INFO_FIELD_COUNT,
    );
    const glyphIds = [...fields].filter(
      (_, index) => index % GLYPH_INFO_FIELD_COUNT === 0,
    );
    hb.hb_buffer_destroy(buffer);
    hb.free(pointer);
    return direction === 'rtl' ? glyphIds.reverse() : glyphIds;
  };
}
