import { useSyncExternalStore, type ReactElement } from 'react';
import { openAlert } from './alerts';
import './system-alert.css';

function show(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // Left on a button, the focus would let a key pressed for the app answer the alert.
  dialog?.focus();
}

export function SystemAlert(): ReactElement | null {
  const alert = useSyncExternalStore(openAlert.subscribe, openAlert.get);
  if (!alert) return null;
  const { title, message, accept, decline, answer } = alert;
  return (
    <dialog
      ref={show}
      className="system-alert"
      role="alertdialog"
      aria-labelledby="system-alert-title"
      aria-describedby="system-alert-message"
      lang="en"
      dir="ltr"
      tabIndex={-1}
      onClose={() => answer(false)}
    >
      <h2 id="system-alert-title">{title}</h2>
      <p id="system-alert-message">{message}</p>
      <div>
        {decline && <button onClick={() => answer(false)}>{decline}</button>}
        <button onClick={() => answer(true)}>{accept}</button>
      </div>
    </dialog>
  );
}
