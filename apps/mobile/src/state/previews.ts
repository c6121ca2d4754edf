import { familyDetailsFile, type FamilyDetails } from '@letterloft/catalog';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import * as v from 'valibot';
import type { Services } from './store';

const TIMEOUT_MS = 15_000;
const SLOWEST_BYTES_PER_MS = 20;

interface Job {
  run(services: Services, signal: AbortSignal): Promise<unknown>;
  /** A large download gets more time. */
  bytes?: number;
}

/** A stalled request must end, so that the screen can offer Retry. */
const runJob: BaseQueryFn<Job, unknown, string> = ({ run, bytes = 0 }, { extra, signal, abort }) => {
  const timer = setTimeout(abort, TIMEOUT_MS + bytes / SLOWEST_BYTES_PER_MS);
  return run(extra as Services, signal)
    .then(
      (data) => ({ data }),
      (error: unknown) => ({ error: String(error) }),
    )
    .finally(() => clearTimeout(timer));
};

/** Families' details and preview faces. Screens that ask for the same one share one request. */
export const previewsApi = createApi({
  reducerPath: 'previews',
  baseQuery: runJob,
  endpoints: (build) => ({
    details: build.query<FamilyDetails, string>({
      query: (url) => ({
        run: async ({ previewCache, ports }, signal) => {
          const isSound = (content: Uint8Array): boolean =>
            v.is(familyDetailsFile, new TextDecoder().decode(content));
          const path = await previewCache.obtain({ url, styleId: null, isSound }, signal);
          return v.parse(familyDetailsFile, await ports.cache.readText(path));
        },
      }),
    }),
    /** Resolves to the name that draws the style as a `fontFamily`. */
    face: build.query<string, FamilyDetails['styles'][number]>({
      query: ({ styleId, previewFontUrl: url, previewFontBytes: bytes }) => ({
        bytes,
        run: async ({ previewCache, ports }, signal) => {
          const path = await previewCache.obtain(
            { url, styleId, isSound: ({ length }) => length === bytes },
            signal,
          );
          const alias = path.replace(/\W/g, '-');
          await ports.loadFace(alias, await ports.cache.uri(path));
          return alias;
        },
      }),
      // Dropping the entry aborts its download, so a card that scrolls away stops loading.
      keepUnusedDataFor: 0,
    }),
    cacheSize: build.query<number, undefined>({
      query: () => ({ run: ({ previewCache }) => previewCache.totalBytes() }),
    }),
    clearCache: build.mutation<null, undefined>({
      query: () => ({ run: ({ previewCache }) => previewCache.clear().then(() => null) }),
    }),
  }),
});
