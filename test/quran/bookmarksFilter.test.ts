import {filterBookmarks} from '../../src/domain/quran/reading/filterBookmarks';
import {citationOf} from '../../src/domain/quran/structure';
import {parseCitation} from './support/citations';

const BOOKMARKS = Object.entries({
  '2:25': '',
  '2:255': 'Read before SLEEP (every night)',
  '12:25': 'الصَّبْرُ جَمِيلٌ',
  '18:10': 'Prière du vendredi?',
  '36:12': 'روزہ 🌙',
  '67:1': 'Compare 3:190',
}).map(([citation, note]) => ({
  verseId: parseCitation(citation),
  createdAt: 0,
  note,
}));

test.each([
  ['  ', ['2:25', '2:255', '12:25', '18:10', '36:12', '67:1']],
  [' sleep ', ['2:255']],
  ['night before', ['2:255']],
  ['(every', ['2:255']],
  ['priere', ['18:10']],
  ['الصبر', ['12:25']],
  ['روزه', ['36:12']],
  ['🌙', ['36:12']],
  ['?', ['18:10']],
  ['2:255', ['2:255']],
  ['٢:٢٥٥', ['2:255']],
  ['2 25', ['2:25', '2:255']],
  ['12', ['12:25', '36:12']],
  ['3:190', ['67:1']],
  ['Al-Baqarah 2:255', ['2:255']],
  ['baqara', ['2:25', '2:255']],
  ['baqarah 255', ['2:255']],
  ['yaseen', ['36:12']],
  ['الكهف', ['18:10']],
  ['kahf vendredi', ['18:10']],
  ['kahf sleep', []],
  ['.*', []],
])('the filter %j keeps %j', (query, expected) => {
  const matches = filterBookmarks(BOOKMARKS, query);
  expect(matches.map(({verseId}) => citationOf(verseId))).toEqual(expected);
});
