import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

/** Holds a code and never a message, which could quote note text. */
export interface QueryError {
  code: string;
}

/** Caches asynchronous reads. Features add endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  endpoints: () => ({}),
});
