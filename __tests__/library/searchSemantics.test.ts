import { createNote, seedLibrary } from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';

async function searchBody(body: string, searchText: string) {
  const library = await seedLibrary(
    { sqlite: createNodeSqlite() },
    { notes: [createNote({ title: 'Week 7', body })] },
  );
  return library.queryNotes({
    scope: { kind: 'all' },
    searchText,
    sortOrder: 'newest',
  });
}

test.each([
  ['CHONDR', 'The mitochondria'],
  ['itochondri', 'The mitochondria'],
  ['q', 'An equation'],
  ['cycle  krebs', 'The Krebs cycle'],
  ['week krebs', 'The Krebs cycle'],
  ['resume', 'Résumé'],
  ['résumé', 'resume'],
  ['résumé', 'Résumé'.normalize('NFD')],
  ['résumé'.normalize('NFD'), 'Résumé'],
  ['istanbul', 'İstanbul'],
  ['ISPARTA', 'ısparta'],
  ['STRASSE', 'Straße'],
  ['tieng viet', 'Tiếng Việt'],
  ['ΟΔΟΣ', 'οδόστρωμα'],
  ['МОСКВА', 'в Москва-реке'],
  ['final', 'ﬁnal'],
  ['dna', 'ＤＮＡの複製'],
  ['it’s', "it's"],
  ["it's", 'it’s'],
  ['“so”', 'a "so" b'],
  ['"', 'a "b'],
  ['50%', 'about 50% of'],
  ['_', 'snake_case'],
  ['*', '2*3'],
  ['C++', 'in C++20'],
  ['AND', 'sand'],
  ['NEAR(', 'linear(x)'],
  ['🧬', 'genes🧬🔬'],
  ['q', 'q🧬'],
  ['粒🧬', '线粒🧬'],
  ['❤️', 'I ❤ it'],
  ['粒', '线粒体是细胞'],
  ['细胞', '线粒体是细胞'],
  ['粒体是细', '线粒体是细胞'],
  ['が', 'が'.normalize('NFD')],
  ['학교'.normalize('NFD'), '대학교에서'],
  ['ماء', 'دورة الماء'],
  ['ภาษาไทย', 'เรียนภาษาไทยวันนี้'],
])('%s finds %s', async (searchText, body) => {
  expect(await searchBody(body, searchText)).toHaveLength(1);
});

test.each([
  ['%', 'any text'],
  ['a_c', 'abc'],
  ['ab*', 'abc'],
  ['C++', 'C and C#'],
  ['cat OR dog', 'cat'],
  ['krebs calvin', 'The Krebs cycle'],
  ['krebscycle', 'The Krebs cycle'],
  ['international', 'internation nternational'],
  ['か', 'が'],
  ['か', 'が'.normalize('NFD')],
  ['कि', 'का'],
  ['и', 'й'],
  ['🧬', '🧪'],
])('%s does not find %s', async (searchText, body) => {
  expect(await searchBody(body, searchText)).toEqual([]);
});

test('an unpaired surrogate does not find half of an emoji', async () => {
  expect(await searchBody('🧬', '🧬'.slice(1))).toEqual([]);
});

test('a pasted page of distinct words finds its note', async () => {
  const page = Array.from(
    { length: 2000 },
    (_, index) => `paragraph${index}`,
  ).join(' ');
  expect(await searchBody(page, page)).toHaveLength(1);
});

describe('the snippet', () => {
  const ENDING = 'The pyruvate then moves into the\n\nMitochondria, and on.';

  test.each([
    ['plain text', 'word '],
    ['characters that expand', 'Straße '],
    ['characters that shrink', 'été '.normalize('NFD')],
    ['surrogate pairs', '🧬 '],
  ])('shows a match that follows %s', async (_name, filler) => {
    const [note] = await searchBody(filler.repeat(5000) + ENDING, 'mitoch');
    expect(note?.snippet).toBe(
      '…pyruvate then moves into the Mitochondria, and on.',
    );
  });

  test('starts at the body if only the title matches', async () => {
    const [note] = await searchBody(`First. ${'word '.repeat(500)}`, 'week');
    expect(note?.snippet).toMatch(/^First\. word/);
  });

  test('does not split a surrogate pair', async () => {
    const [note] = await searchBody(`a${'🧬'.repeat(300)}`, '');
    expect(note?.snippet).toMatch(/^a(🧬)+$/);
  });
});
