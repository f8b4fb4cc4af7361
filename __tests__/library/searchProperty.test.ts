import fc from 'fast-check';
import type { Note, NoteScope } from '../../src/library/types';
import { createFolder, createNote, seedLibrary } from '../../test/library';
import { createNodeSqlite } from '../../test/nodeSqlite';

type Library = Awaited<ReturnType<typeof seedLibrary>>;
type Model = Map<string, Note & { isDeleted: boolean }>;

const FRAGMENTS = [
  ...`inter nation al A b Résumé resume e\u0301 İ ı ß SS Οδός οδοσ й и\u0306 И
    线 粒体 细胞 か が か\u3099 한 \u1112\u1161\u11ab क ि ไทย ماء 🧬 🧪 𠮷
    % _ * " ' ’ C++ AND - \\ ( : ^`.split(/\s+/),
  ...' ,  , ,\n,\t,\u3000'.split(','),
];

/** Written from the product's rules, independently of `searchText.ts`. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/(?<=[\p{Script=Latin}\p{Script=Greek}])[\u0300-\u036f]+/gu, '')
    .toUpperCase()
    .replaceAll('’', "'")
    .normalize('NFC');
}

function scanModel(model: Model, scope: NoteScope, searchText: string) {
  const terms = foldText(searchText).split(/\s+/);
  return [...model.values()]
    .filter(note => note.isDeleted === (scope.kind === 'deleted'))
    .filter(note => scope.kind !== 'unfiled' || note.folderId === null)
    .filter(note => scope.kind !== 'folder' || note.folderId === scope.folderId)
    .filter(({ title, body }) =>
      terms.every(
        term => foldText(title).includes(term) || foldText(body).includes(term),
      ),
    )
    .map(note => note.id)
    .sort();
}

const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength, size: 'max' });

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'save',
    'save',
    'save',
    'move',
    'delete',
    'restore',
    'purge',
    'deleteFolder',
  ),
  id: fc.constantFrom('1', '2', '3', '4'),
  title: createTextArbitrary(4),
  body: createTextArbitrary(40),
  folderId: fc.constantFrom(null, 'permanent', 'temporary'),
});
type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyOperation(
  library: Library,
  model: Model,
  { kind, ...fields }: Operation,
) {
  const { id, folderId } = fields;
  const updateModel = (changes: object) =>
    Object.assign(model.get(id) ?? {}, changes);
  switch (kind) {
    case 'save':
      model.set(id, { ...createNote(fields), isDeleted: false });
      return library.upsertNote(createNote(fields));
    case 'move':
      updateModel({ folderId });
      return library.moveNote(id, folderId);
    case 'delete':
      updateModel({ isDeleted: true });
      return library.deleteNote(id);
    case 'restore':
      updateModel({ isDeleted: false });
      return library.restoreNote(id);
    case 'purge':
      model.delete(id);
      await library.deleteNote(id);
      return library.purgeNote(id);
    case 'deleteFolder':
      [...model.values()]
        .filter(note => note.folderId === 'temporary')
        .forEach(note =>
          Object.assign(note, { folderId: null, isDeleted: true }),
        );
      await library.deleteFolder('temporary', 'delete');
      await library.createFolder(createFolder({ id: 'temporary' }));
  }
}

/** Substrings of current and earlier texts give matches and expose stale index entries. */
function listSubstrings(
  operations: Operation[],
  start: number,
  length: number,
) {
  return operations.map(({ body }) =>
    [...body].slice(start, start + length).join(''),
  );
}

test('search equals a naive scan after any sequence of operations', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 20, size: 'max' }),
    fc.constantFrom<NoteScope>(
      { kind: 'all' },
      { kind: 'unfiled' },
      { kind: 'deleted' },
      { kind: 'folder', folderId: 'temporary' },
    ),
    fc.array(createTextArbitrary(3)),
    fc.tuple(fc.nat(20), fc.integer({ min: 1, max: 16 })),
    async (operations, scope, searchTexts, [start, length]) => {
      const folders = ['permanent', 'temporary'].map(id =>
        createFolder({ id, name: id }),
      );
      const library = await seedLibrary(
        { sqlite: createNodeSqlite() },
        { folders },
      );
      const model: Model = new Map();
      for (const operation of operations) {
        await applyOperation(library, model, operation);
      }

      const substrings = listSubstrings(operations, start, length);
      for (const searchText of [...searchTexts, ...substrings]) {
        const notes = await library.queryNotes({
          scope,
          searchText,
          sortOrder: 'newest',
        });
        expect(notes.map(note => note.id).sort()).toEqual(
          scanModel(model, scope, searchText),
        );
      }
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
