import { startTransition, useEffect, useState } from 'react';

/**
 * Follows `value` one frame behind, so that a tap is answered before heavy work starts. useDeferredValue does
 * not wait for the frame, and a list that measures itself as it mounts then holds it back.
 */
export function useAfterPaint<Value>(value: Value, initial = value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
