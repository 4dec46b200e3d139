import { useState } from 'react';

/** A choice that belongs to this computer, not to whoever is signed in: its pier, its printer. */
export function useStored(name: string): [string | null, (value: string) => void] {
  const key = `office.window.${name}`;
  const [value, setValue] = useState(() => localStorage.getItem(key));
  function store(next: string): void {
    localStorage.setItem(key, next);
    setValue(next);
  }
  return [value, store];
}
