import { useEffect, useState } from 'react';

const DISMISSAL_MS = 500;

let lastTurn: Promise<unknown> = Promise.resolve();

/** Whether this modal may show yet. iOS drops one that is presented while another is up or still leaving. */
export function useModalTurn(): boolean {
  const [isMyTurn, setIsMyTurn] = useState(false);
  useEffect(() => {
    let endTurn: () => void;
    const ended = new Promise<void>((resolve) => (endTurn = resolve));
    lastTurn = lastTurn.then(() => setIsMyTurn(true)).then(() => ended);
    return () => void setTimeout(endTurn, DISMISSAL_MS);
  }, []);
  return isMyTurn;
}
