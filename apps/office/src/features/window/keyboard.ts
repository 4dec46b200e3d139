import { useEffect } from 'react';

const JUMPS: Record<string, string> = { F2: 'departure', F4: 'look-up' };

function focus(name: string | undefined): boolean {
  const fields = [...document.getElementsByName(name ?? '')];
  (fields.find((field) => field.matches(':checked')) ?? fields[0])?.focus();
  return fields.length > 0;
}

/** True for a character that means nothing where the focus is. */
function isStray({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  if (ctrlKey || metaKey || altKey || !/^\S$/u.test(key) || !(target instanceof Element)) return false;
  if (target.closest('[role="dialog"]') || target instanceof HTMLSelectElement) return false;
  if (!(target instanceof HTMLInputElement) || ['radio', 'checkbox'].includes(target.type)) return true;
  const wantsDigit = target.type === 'number' || (target.inputMode === 'decimal' && target.value === '');
  return wantsDigit && /\p{L}/u.test(key);
}

/** A desk scanner types its text wherever the focus is and ends with Enter, which must search and never sell. */
function onKey(event: KeyboardEvent): void {
  if (isStray(event)) focus('look-up');
  else if (focus(JUMPS[event.key])) event.preventDefault();
}

export function useWindowKeys(): void {
  useEffect(() => {
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, []);
}
