import { cardLines, resolveUrl, type Artwork, type Family, type Shelf } from '@letterloft/catalog';
import { Image } from 'expo-image';
import { useCallback, useRef } from 'react';
import { useManifest } from './use-catalog';
import { useUserLanguages } from './use-environment';
import { usePorts } from './use-store';

export type LinesOf = (family: Family) => Artwork[];

export function useCardLines({
  shelf,
  script,
  most,
}: {
  shelf?: Shelf;
  script?: string;
  most?: number;
}): LinesOf {
  const manifest = useManifest();
  const languages = useUserLanguages();
  return useCallback(
    (family) => cardLines(family, manifest, { languages, shelf, script }).slice(0, most),
    [manifest, languages, shelf, script, most],
  );
}

/** Fetches the images of cards that are about to scroll into view. */
export function usePrefetchCards(linesOf: LinesOf): (families: Family[]) => void {
  const { manifestUrl } = usePorts();
  const lastAsked = useRef<string[]>([]);
  return (families) => {
    const urls = families.flatMap((family) => [
      family.previewImageUrl,
      ...linesOf(family).map((line) => line.url),
    ]);
    const fresh = urls.filter((url) => !lastAsked.current.includes(url));
    lastAsked.current = urls;
    if (fresh.length > 0)
      void Image.prefetch(
        fresh.map((url) => resolveUrl(manifestUrl, url)),
        'disk',
      );
  };
}
