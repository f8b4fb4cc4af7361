import type { Device } from '../services/device/types';
import { baseApi, type QueryError } from '../store/baseApi';
import type { StoreServices } from '../store/types';
import {
  createFolderRepository,
  type FolderNoteAction,
  type FolderRepository,
} from './folderRepository';
import { NOTE_PAGE_SIZE } from './noteQuery';
import { createNoteRepository, type NoteRepository } from './noteRepository';
import { getStorageErrorCode } from './storageError';
import type {
  Folder,
  FolderSummary,
  Note,
  NoteCounts,
  NoteQuery,
  NoteSummary,
} from './types';

/** Every mutation invalidates every query: only the few on screen run again. */
export const LIBRARY_TAGS = ['Library'] as const;

interface QueryContext {
  notes: NoteRepository;
  folders: FolderRepository;
  device: Device;
}

async function runQuery<Result>(
  { extra }: { extra: unknown },
  operation: (context: QueryContext) => Promise<Result>,
): Promise<{ data: Result } | { error: QueryError }> {
  const { database, device } = extra as StoreServices;
  const notes = createNoteRepository(database);
  const folders = createFolderRepository(database);
  try {
    // RTK Query reports `data: undefined` as an invalid result.
    const data = (await operation({ notes, folders, device })) ?? null;
    return { data: data as Result };
  } catch (error) {
    return { error: { code: getStorageErrorCode(error) } };
  }
}

export const libraryApi = baseApi
  .enhanceEndpoints({ addTagTypes: LIBRARY_TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listNotes: build.infiniteQuery<NoteSummary[], NoteQuery, number>({
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: (lastPage, _pages, lastPageIndex) =>
            lastPage.length === NOTE_PAGE_SIZE ? lastPageIndex + 1 : undefined,
        },
        queryFn: ({ queryArg, pageParam }, api) =>
          runQuery(api, ({ notes }) => notes.queryNotes(queryArg, pageParam)),
        providesTags: LIBRARY_TAGS,
      }),
      getNote: build.query<Note | null, string>({
        queryFn: (noteId, api) =>
          runQuery(api, ({ notes }) => notes.findNoteById(noteId)),
        providesTags: LIBRARY_TAGS,
      }),
      countNotes: build.query<NoteCounts, void>({
        queryFn: (_, api) => runQuery(api, ({ notes }) => notes.countNotes()),
        providesTags: LIBRARY_TAGS,
      }),
      listFolders: build.query<FolderSummary[], void>({
        queryFn: (_, api) =>
          runQuery(api, ({ folders }) => folders.listFolders()),
        providesTags: LIBRARY_TAGS,
      }),

      saveNote: build.mutation<void, Note>({
        queryFn: (note, api) =>
          runQuery(api, ({ notes }) => notes.upsertNote(note)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      moveNote: build.mutation<
        void,
        { noteId: string; folderId: string | null }
      >({
        queryFn: ({ noteId, folderId }, api) =>
          runQuery(api, ({ notes }) => notes.moveNote(noteId, folderId)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      deleteNote: build.mutation<void, string>({
        queryFn: (noteId, api) =>
          runQuery(api, ({ notes }) => notes.deleteNote(noteId)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      restoreNote: build.mutation<void, string>({
        queryFn: (noteId, api) =>
          runQuery(api, ({ notes }) => notes.restoreNote(noteId)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      purgeNote: build.mutation<void, string>({
        queryFn: (noteId, api) =>
          runQuery(api, ({ notes }) => notes.purgeNote(noteId)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      purgeDeletedNotes: build.mutation<void, void>({
        queryFn: (_, api) =>
          runQuery(api, ({ notes }) => notes.purgeDeletedNotes()),
        invalidatesTags: LIBRARY_TAGS,
      }),
      purgeExpiredNotes: build.mutation<void, void>({
        queryFn: (_, api) =>
          runQuery(api, ({ notes }) => notes.purgeExpiredNotes()),
        invalidatesTags: LIBRARY_TAGS,
      }),

      createFolder: build.mutation<Folder, string>({
        queryFn: (name, api) =>
          runQuery(api, ({ folders, device }) =>
            folders.createFolder({
              id: device.createUuid(),
              name,
              createdAt: new Date().toISOString(),
            }),
          ),
        invalidatesTags: LIBRARY_TAGS,
      }),
      renameFolder: build.mutation<void, { folderId: string; name: string }>({
        queryFn: ({ folderId, name }, api) =>
          runQuery(api, ({ folders }) => folders.renameFolder(folderId, name)),
        invalidatesTags: LIBRARY_TAGS,
      }),
      deleteFolder: build.mutation<
        void,
        { folderId: string; noteAction: FolderNoteAction }
      >({
        queryFn: ({ folderId, noteAction }, api) =>
          runQuery(api, ({ folders }) =>
            folders.deleteFolder(folderId, noteAction),
          ),
        invalidatesTags: LIBRARY_TAGS,
      }),
    }),
  });

export const {
  useListNotesInfiniteQuery,
  useGetNoteQuery,
  useCountNotesQuery,
  useListFoldersQuery,
  useCreateFolderMutation,
  useRenameFolderMutation,
} = libraryApi;
