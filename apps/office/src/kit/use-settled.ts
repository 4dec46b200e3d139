import { useEffect, useState } from 'react';

/** Follows `text` once it has stayed the same for `pause` milliseconds, so that typing sends one request. */
export function useSettled(text: string, pause: number): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pause);
    return () => clearTimeout(timer);
  }, [text, pause]);
  return settled;
}
