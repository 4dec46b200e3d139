import { useNotify } from 'react-admin';
import { useLocation, useSearchParams } from 'react-router-dom';

/** A filter kept in the address, so that it survives a reload and the back button. */
export function useSearchParam(name: string, fallback = ''): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();
  const { pathname } = useLocation();
  const set = (value: string): void => {
    // A search that fires while the next page is loading must not call the user back from it.
    if (window.location.pathname !== pathname) return;
    const next = new URLSearchParams(window.location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  };
  return [params.get(name) ?? fallback, set];
}

/** Says briefly that something worked. */
export function useDone(): (text: string) => void {
  const notify = useNotify();
  // As a value, so that the text is not taken for a translation key.
  return (text) => notify('text', { messageArgs: { _: '%{text}', text } });
}
