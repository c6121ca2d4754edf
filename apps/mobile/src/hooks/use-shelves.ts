import {
  familiesByIds,
  groupShelf,
  seasonEnd,
  shelvesToShow,
  sortByLanguage,
  type Family,
  type Shelf,
  type ShelfGroup,
} from '@letterloft/catalog';
import { useMemo } from 'react';
import { selectFamilyIndex, selectLanguageRank } from '../state/catalog';
import { useManifest } from './use-catalog';
import { useUserLanguages } from './use-environment';
import { useAppSelector } from './use-store';

function useToday(): Date {
  const today = useAppSelector((state) => state.environment.today);
  return useMemo(() => new Date(today), [today]);
}

export function useShelvesToShow(): ReturnType<typeof shelvesToShow> {
  const { shelves } = useManifest();
  const now = useToday();
  const languages = useUserLanguages();
  const region = useAppSelector((state) => state.environment.region);
  return useMemo(() => shelvesToShow(shelves, { now, languages, region }), [shelves, now, languages, region]);
}

export function useSeasonEnd(shelf: Shelf): Date | undefined {
  return seasonEnd(shelf, useToday());
}

/** Those that write the user's languages first. */
export function useShelfFamilies({ familyIds }: Pick<Shelf, 'familyIds'>): Family[] {
  const index = useAppSelector(selectFamilyIndex);
  const rankOf = useAppSelector(selectLanguageRank);
  return useMemo(() => sortByLanguage(familiesByIds(index, familyIds), rankOf), [index, familyIds, rankOf]);
}

export function useShelfGroups(shelf: Shelf): ShelfGroup[] {
  const index = useAppSelector(selectFamilyIndex);
  const rankOf = useAppSelector(selectLanguageRank);
  return useMemo(() => groupShelf(shelf, index, rankOf), [shelf, index, rankOf]);
}
