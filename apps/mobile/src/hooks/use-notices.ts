import { cancelRequested } from '@letterloft/installer';
import { useEffect } from 'react';
import { askToInstall, startInstall } from '../state/install-requests';
import { guideClosed, toastClosed, type Guide, type ToastNotice } from '../state/notices';
import { permissionExplained } from '../state/prefs';
import { useAppDispatch, useAppSelector } from './use-store';

const TOAST_MS = 4000;
/** A failure has a sentence to read and a button to reach. */
const FAILURE_TOAST_MS = 10_000;

export type OpenToast = ToastNotice & { retry: () => void; close: () => void };

export function useToast(): OpenToast | undefined {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.notices.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => dispatch(toastClosed()),
      toast.kind === 'failed' ? FAILURE_TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return (
    toast && {
      ...toast,
      retry: () => dispatch(askToInstall(toast)),
      close: () => dispatch(toastClosed()),
    }
  );
}

export interface OpenGuide extends Guide {
  close: () => void;
  /** Goes ahead with the install that the guide explains. */
  proceed: () => void;
  stopWaiting: () => void;
}

export function useGuide(): OpenGuide | undefined {
  const dispatch = useAppDispatch();
  const guide = useAppSelector((state) => state.notices.guide);
  const close = (): void => void dispatch(guideClosed());
  return (
    guide && {
      ...guide,
      close,
      proceed: () => {
        close();
        dispatch(permissionExplained());
        dispatch(startInstall(guide));
      },
      stopWaiting: () => {
        close();
        dispatch(cancelRequested(guide.familyId));
      },
    }
  );
}
