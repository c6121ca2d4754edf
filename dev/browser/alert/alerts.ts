import { watched } from '../watched';

interface Alert {
  title: string;
  message: string;
  accept: string;
  decline?: string;
}

export interface OpenAlert extends Alert {
  answer(accepted: boolean): void;
}

/** One is enough: only registrars ask, and the installer calls one at a time. */
export const openAlert = watched<OpenAlert | undefined>(undefined);

/** Asks as the operating system would, and resolves to whether the user accepted. */
export function showAlert(alert: Alert): Promise<boolean> {
  return new Promise<boolean>((answer) => openAlert.set({ ...alert, answer })).finally(() =>
    openAlert.set(undefined),
  );
}
