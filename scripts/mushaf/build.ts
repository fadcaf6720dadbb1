/** Writes the lines of the 604 pages, with their widths in the Quran font, from DigitalKhatt's layout. */
import {readFileSync, writeFileSync} from 'node:fs';
import {PAGE_STARTS} from '../../src/domain/quran/structure';
import {fonts} from '../../src/theme/type';
import type {
  StoredLayout,
  StoredLine,
  StoredSegment,
} from '../../src/types/mushaf';
import type {VerseId} from '../../src/types/quran';
import {loadShaper, type Shaper} from './shaper';
import {assignSlots, type Word} from './slots';

const TEXT_PATH = 'assets/data/editions/uthmani.json';
const FONT_PATH = `src/assets/fonts/${fonts.quran}.ttf`;
const OUTPUT_PATH = 'src/assets/mushaf/layout.json';

type SourceLine =
  | [kind: 'surah_name' | 'basmallah', surah: number]
  | [firstSlot: number, lastSlot: number, width?: number];

interface SourceLayout {
  geometry: {pageWidth: number; leftMargin: number; rightMargin: number};
  centeredAyahLines: [page: number, line: number][];
  pages: SourceLine[][];
}

function measureSegments(words: Word[], shaper: Shaper): StoredSegment[] {
  const segments = new Map<VerseId, StoredSegment>();
  for (const {verseId, text} of words) {
    const [wordCount, width] = segments.get(verseId) ?? [0, 0];
    segments.set(verseId, [wordCount + 1, width + shaper.measureWidth(text)]);
  }
  return [...segments.values()];
}

function getCentredLines(source: SourceLayout): StoredLayout['centredLines'] {
  const {pageWidth, leftMargin, rightMargin} = source.geometry;
  const textWidth = pageWidth - leftMargin - rightMargin;
  return Object.fromEntries(
    source.centeredAyahLines.map(([page, line]) => {
      const [, , width = textWidth] = source.pages[page - 1][line - 1];
      return [`${page}:${line}`, Number((width / textWidth).toFixed(2))];
    }),
  );
}

/** Throws unless every page starts at the first word of its first verse, and no line break splits a word. */
function assertAligned(source: SourceLayout, slots: Word[][]): void {
  source.pages.forEach((lines, pageIndex) => {
    const slotIndexes = lines.flatMap(([firstSlot]) =>
      typeof firstSlot === 'number' ? [firstSlot - 1] : [],
    );
    const expectedIndex = slots.findIndex(
      ([word]) => word?.verseId === PAGE_STARTS[pageIndex],
    );
    if (
      slotIndexes[0] !== expectedIndex ||
      slotIndexes.some(slotIndex => slots[slotIndex].length === 0)
    ) {
      throw new Error(
        `The slots of page ${pageIndex + 1} do not align with ${TEXT_PATH}`,
      );
    }
  });
}

async function buildLayout(sourcePath: string | undefined): Promise<void> {
  if (!sourcePath) {
    throw new Error('Usage: npm run build:mushaf -- LAYOUT_JSON');
  }
  const source: SourceLayout = JSON.parse(readFileSync(sourcePath, 'utf8'));
  const slots = assignSlots(JSON.parse(readFileSync(TEXT_PATH, 'utf8')));
  assertAligned(source, slots);
  const shaper = await loadShaper(FONT_PATH);

  const convertLine = (line: SourceLine): StoredLine => {
    if (typeof line[0] === 'string') {
      return line[0] === 'surah_name' ? line[1] : 'basmala';
    }
    const [firstSlot, lastSlot] = line;
    return measureSegments(slots.slice(firstSlot - 1, lastSlot).flat(), shaper);
  };

  const layout: StoredLayout = {
    unitsPerEm: shaper.unitsPerEm,
    spaceWidth: shaper.measureWidth(' '),
    centredLines: getCentredLines(source),
    pages: source.pages.map(lines => lines.map(convertLine)),
  };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(layout)}\n`);
}

buildLayout(process.argv[2]);
