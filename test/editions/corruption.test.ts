import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import fc from 'fast-check';
import {createPhone} from '../support/phone';
import {
  getContentDbPath,
  loadAllVerses,
  waitUntilSeeded,
  withContentFile,
} from './support';

const PAGE_BYTES = 4096;
/** The header, the root of each table and index, and all of the duas or the Names. */
const LEADING_PAGE_COUNT = 30;
const SAMPLE_SIZE = 20;

function samplePageIndexes(pageCount: number) {
  const leadingIndexes = [...Array(pageCount).keys()].slice(
    0,
    LEADING_PAGE_COUNT,
  );
  const sampledIndexes = fc.sample(fc.noBias(fc.nat(pageCount - 1)), {
    seed: 1448,
    numRuns: SAMPLE_SIZE,
  });
  return new Set([...leadingIndexes, ...sampledIndexes]);
}

describe.each([
  {
    packName: 'uthmani',
    read: services => loadAllVerses(services, 'uthmani'),
    alterRowSql: `update verse_blocks set entries = replace(entries, 'ب', 'ت') where rowid = 5`,
  },
  {
    packName: 'duas',
    read: services => services.duas.load(),
    alterRowSql: 'update duas set repeat_count = 0 where rowid = 5',
  },
  {
    packName: 'names',
    read: services => services.divineNames.load(),
    alterRowSql: 'delete from names where number = 99',
  },
])('the seeded $packName', ({packName, read, alterRowSql}) => {
  /** `expectedJson` is the first read's result, which comes from the bundle. */
  async function createSeededPhone() {
    const phone = createPhone();
    const readJson = async () =>
      JSON.stringify(await read((await phone.start()).services));
    const expectedJson = await readJson();
    await waitUntilSeeded(phone, packName);
    const path = getContentDbPath(phone);
    return {
      phone,
      intactBytes: readFileSync(path),
      isIntactAfterRestart: async () => (await readJson()) === expectedJson,
      async replaceFile(bytes: Buffer) {
        await phone.kill();
        rmSync(path);
        writeFileSync(path, bytes);
      },
    };
  }

  test('pass verification while the database is undamaged', async () => {
    const {phone, isIntactAfterRestart} = await createSeededPhone();
    expect(await isIntactAfterRestart()).toBe(true);
    expect(phone.loggedErrors).toEqual([]);
  });

  test('are read intact with any one page zeroed', async () => {
    const {intactBytes, replaceFile, isIntactAfterRestart} =
      await createSeededPhone();
    const failedPageIndexes: number[] = [];
    for (const pageIndex of samplePageIndexes(
      intactBytes.length / PAGE_BYTES,
    )) {
      const start = pageIndex * PAGE_BYTES;
      await replaceFile(
        Buffer.from(intactBytes).fill(0, start, start + PAGE_BYTES),
      );
      if (!(await isIntactAfterRestart())) {
        failedPageIndexes.push(pageIndex);
      }
    }
    expect(failedPageIndexes).toEqual([]);
  });

  test.each([0, 0.0001, 0.5, 0.999])(
    'are read intact with the file truncated to %d of its length',
    async fraction => {
      const {intactBytes, replaceFile, isIntactAfterRestart} =
        await createSeededPhone();
      await replaceFile(
        intactBytes.subarray(0, Math.ceil(intactBytes.length * fraction)),
      );
      expect(await isIntactAfterRestart()).toBe(true);
    },
  );

  test('are read intact after damage that SQLite does not report', async () => {
    const {phone, isIntactAfterRestart} = await createSeededPhone();
    withContentFile(phone, database => database.exec(alterRowSql));
    expect(await isIntactAfterRestart()).toBe(true);
  });

  test('are seeded again into a sound database', async () => {
    const {phone, intactBytes, replaceFile, isIntactAfterRestart} =
      await createSeededPhone();
    await replaceFile(
      Buffer.from(intactBytes).fill(0, intactBytes.length - PAGE_BYTES),
    );

    await isIntactAfterRestart();

    await waitUntilSeeded(phone, packName);
    expect(
      withContentFile(phone, database =>
        database.pragma('integrity_check', {simple: true}),
      ),
    ).toBe('ok');
  });
});
