import { familyDetailsSchema, type FamilyDetails } from '@letterloft/catalog';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import * as v from 'valibot';
import type { Services } from './store';

type Job = (services: Services, signal: AbortSignal) => Promise<unknown>;

const runJob: BaseQueryFn<Job, unknown, string> = (job, { extra, signal }) =>
  job(extra as Services, signal).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: String(error) }),
  );

const detailsFile = v.pipe(v.string(), v.parseJson(), familyDetailsSchema);

/** Families' details and preview faces. Screens that ask for the same one share one request. */
export const previewsApi = createApi({
  reducerPath: 'previews',
  baseQuery: runJob,
  endpoints: (build) => ({
    details: build.query<FamilyDetails, string>({
      query:
        (url) =>
        async ({ previewCache, ports }, signal) => {
          const isSound = (content: Uint8Array): boolean =>
            v.is(detailsFile, new TextDecoder().decode(content));
          const path = await previewCache.obtain({ url, styleId: null, isSound }, signal);
          return v.parse(detailsFile, await ports.cache.readText(path));
        },
    }),
    /** Resolves to the name that draws the style as a `fontFamily`. */
    face: build.query<string, FamilyDetails['styles'][number]>({
      query:
        ({ styleId, previewFontUrl: url, previewFontBytes }) =>
        async ({ previewCache, ports }, signal) => {
          const path = await previewCache.obtain(
            { url, styleId, isSound: ({ length }) => length === previewFontBytes },
            signal,
          );
          const alias = path.replace(/\W/g, '-');
          await ports.loadFace(alias, await ports.cache.uri(path));
          return alias;
        },
      // Dropping the entry aborts its download, so a card that scrolls away stops loading.
      keepUnusedDataFor: 0,
    }),
    cacheSize: build.query<number, undefined>({
      query:
        () =>
        ({ previewCache }) =>
          previewCache.totalBytes(),
    }),
    clearCache: build.mutation<unknown, undefined>({
      query:
        () =>
        ({ previewCache }) =>
          previewCache.clear().then(() => null),
    }),
  }),
});
