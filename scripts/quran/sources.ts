import {readFileSync} from 'node:fs';
import {extname} from 'node:path';
import Database from 'better-sqlite3';
import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';
import {splitIndoPakVerses} from './indoPak';
import {parseTexTranslation} from './texTranslation';

export interface SourceVerse {
  /** As "2:255", in the formats that number their verses. */
  citation?: string;
  text: string;
  notes?: string | null;
}

const convertTexts = (texts: string[]): SourceVerse[] =>
  texts.map(text => ({text}));

const tanzilSchema = z.array(z.string()).transform(convertTexts);

const digitalKhattSchema = z
  .object({words: z.array(z.string())})
  .transform(({words}) => convertTexts(splitIndoPakVerses(words)));

const quranEncSchema = z
  .record(
    z.string(),
    z.array(
      z.object({
        verse: z.number(),
        text: z.string(),
        footnotes: z.string().optional(),
      }),
    ),
  )
  .transform(surahs =>
    Object.entries(surahs).flatMap(([surah, verses]) =>
      verses.map(({verse, text, footnotes}) => ({
        citation: `${surah}:${verse}`,
        text,
        notes: footnotes,
      })),
    ),
  );

const transliterationSchema = z
  .array(
    z.object({
      id: z.number(),
      verses: z.array(z.object({id: z.number(), transliteration: z.string()})),
    }),
  )
  .transform(surahs =>
    surahs.flatMap(surah =>
      surah.verses.map(verse => ({
        citation: `${surah.id}:${verse.id}`,
        text: verse.transliteration,
      })),
    ),
  );

const jsonSchema = z.union([
  tanzilSchema,
  digitalKhattSchema,
  quranEncSchema,
  transliterationSchema,
]);

interface XmlSurah {
  number: string;
  aya: {number: string; translation: string; footnotes: string}[];
}

function parseQuranEncXml(xml: string): SourceVerse[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    trimValues: false,
  });
  const surahs: XmlSurah[] = parser.parse(xml).translation_root.sura_list.sura;
  return surahs.flatMap(surah =>
    surah.aya.map(({number, translation, footnotes}) => ({
      citation: `${surah.number}:${number}`,
      text: translation,
      notes: footnotes,
    })),
  );
}

function readQuranEncDatabase(path: string): SourceVerse[] {
  const database = new Database(path, {readonly: true});
  const verses = database
    .prepare<[], SourceVerse>(
      `select sura || ':' || aya as citation, translation as text, footnotes as notes
       from translations order by sura, aya`,
    )
    .all();
  database.close();
  return verses;
}

export function readSourceVerses(path: string): SourceVerse[] {
  switch (extname(path)) {
    case '.json':
      return jsonSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
    case '.xml':
      return parseQuranEncXml(readFileSync(path, 'utf8'));
    case '.sqlite':
      return readQuranEncDatabase(path);
    case '.def':
      return convertTexts(parseTexTranslation(readFileSync(path, 'utf8')));
    default:
      throw new Error(`No parser for the extension of "${path}"`);
  }
}
