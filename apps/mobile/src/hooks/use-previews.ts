import { detailsUrl, type Family, type FamilyDetails } from '@letterloft/catalog';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { largePreviewNeeded, largePreviewsAnswered } from '../state/large-previews';
import { previewsApi } from '../state/previews';
import { useAppDispatch, useAppSelector } from './use-store';

const LARGE_FACE_BYTES = 1_000_000;
const RETRY_WHEN_BACK_ONLINE = { refetchOnReconnect: true };

export interface DetailsRequest {
  details: FamilyDetails | undefined;
  failed: boolean;
  retry: () => void;
}

export function useFamilyDetails(family: Family): DetailsRequest {
  const { currentData, isError, refetch } = previewsApi.useDetailsQuery(
    detailsUrl(family),
    RETRY_WHEN_BACK_ONLINE,
  );
  return { details: currentData, failed: isError && !currentData, retry: () => void refetch() };
}

export interface PreviewFace extends DetailsRequest {
  /** Set once the style can be drawn. */
  fontFamily: string | undefined;
  /** The face is large, the connection is mobile data, and the user has not allowed it. */
  heldBack: boolean;
}

/** Loads one style for live text. On a shelf, a large face first asks before it uses mobile data. */
export function usePreviewFace(family: Family, styleId: string | undefined, shelfId?: string): PreviewFace {
  const dispatch = useAppDispatch();
  const request = useFamilyDetails(family);
  const style = request.details?.styles.find((candidate) => candidate.styleId === styleId);
  const mustAsk = useAppSelector(
    (state) =>
      shelfId !== undefined && state.environment.metered && state.largePreviews[shelfId] !== 'allowed',
  );
  const heldBack = mustAsk && style !== undefined && style.previewFontBytes > LARGE_FACE_BYTES;
  useEffect(() => {
    if (heldBack && shelfId) dispatch(largePreviewNeeded(shelfId));
  }, [heldBack, shelfId, dispatch]);

  const face = previewsApi.useFaceQuery(style && !heldBack ? style : skipToken, RETRY_WHEN_BACK_ONLINE);
  const faceFailure = face.isError && { failed: true, retry: () => void face.refetch() };
  return { ...request, ...faceFailure, fontFamily: face.currentData, heldBack };
}

/** How to answer, while a shelf is asking whether to load large faces on mobile data. */
export function useLargePreviewQuestion(shelfId: string): ((allowed: boolean) => void) | undefined {
  const dispatch = useAppDispatch();
  const asking = useAppSelector(
    (state) => state.environment.metered && state.largePreviews[shelfId] === 'asking',
  );
  return asking ? (allowed) => dispatch(largePreviewsAnswered({ shelfId, allowed })) : undefined;
}

/** Measures the cache again each time `visible` turns true. */
export function usePreviewCache(visible: boolean): { bytes: number; clear: () => void } {
  const { data = 0, refetch } = previewsApi.useCacheSizeQuery(undefined);
  const [clearCache] = previewsApi.useClearCacheMutation();
  useEffect(() => {
    if (visible) void refetch();
  }, [visible, refetch]);
  return { bytes: data, clear: () => void clearCache(undefined).then(() => refetch()) };
}
