import type { Family } from '@letterloft/catalog';
import { useEffect, useMemo, useState } from 'react';
import { selectSearch } from '../state/catalog';
import { recentQueriesCleared, searchUsed } from '../state/prefs';
import { useAfterPaint } from './use-after-paint';
import { useUserLanguages } from './use-environment';
import { useAppDispatch, useAppSelector } from './use-store';

const DEBOUNCE_MS = 300;

export interface SearchAnswer {
  query: string;
  families: Family[];
  /** The well-known font that the families stand in for. */
  substitutedFont: string | undefined;
  /** Keeps the query among the recent ones, because a result was opened or installed. */
  markUsed: () => void;
}

interface SearchState {
  text: string;
  type: (text: string) => void;
  /** Searches at once, as Return and the chips do. */
  submit: (text: string) => void;
  /** Follows `text` once the typing pauses. */
  answer: SearchAnswer | undefined;
}

export function useSearch(): SearchState {
  const dispatch = useAppDispatch();
  const index = useAppSelector(selectSearch);
  const languages = useUserLanguages();
  const [text, type] = useState('');
  const [latestQuery, setQuery] = useState('');
  const query = useAfterPaint(latestQuery);

  useEffect(() => {
    const typed = text.trim();
    const timer = setTimeout(() => setQuery(typed), typed ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  const answer = useMemo(() => {
    if (!query || !index) return undefined;
    return {
      query,
      families: index.search(query, { languages }),
      substitutedFont: index.substitutedFont(query),
      markUsed: () => void dispatch(searchUsed(query)),
    };
  }, [index, query, languages, dispatch]);

  const submit = (submitted: string): void => {
    type(submitted);
    setQuery(submitted.trim());
    if (submitted.trim()) dispatch(searchUsed(submitted));
  };
  return { text, type, submit, answer };
}

export function useRecentQueries(): { recent: string[]; clear: () => void } {
  const dispatch = useAppDispatch();
  return {
    recent: useAppSelector((state) => state.prefs.recentQueries),
    clear: () => dispatch(recentQueriesCleared()),
  };
}
