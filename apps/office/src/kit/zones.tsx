import type { Language } from '@river-ferry/contract/fields';
import { type ReactNode, useMemo } from 'react';
import { AutocompleteInput, required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { serverNow } from './api.ts';
import { useLanguage } from './i18n.ts';

const ZONES = Intl.supportedValuesOf('timeZone');

const cityOf = (timeZone: string): string => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

function zoneName(timeZone: string, language: Language): string {
  const named = (timeZoneName: 'longGeneric' | 'shortOffset'): string | undefined =>
    new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, { timeZone, timeZoneName })
      .formatToParts(serverNow())
      .find(({ type }) => type === 'timeZoneName')?.value;
  return `${named('shortOffset')?.replace('GMT', 'UTC')} · ${named('longGeneric')}`;
}

/** Words a time zone: `UTC+4 · Samara Standard Time`. */
export function useZoneName(): (timeZone: string) => string {
  const language = useLanguage();
  return (timeZone) => zoneName(timeZone, language);
}

export function ZoneInput(input: { source: string; label: string; helperText?: string }): ReactNode {
  const language = useLanguage();
  const current: string | null = useWatch({ name: input.source });
  // A feed may name a zone by an alias that the browser doesn't list.
  const alias = current && !ZONES.includes(current) ? current : null;
  // Many zones share a name, so the list also gives each one's city.
  const choices = useMemo(
    () => (alias ? [alias, ...ZONES] : ZONES).map((id) => ({ id, name: `${zoneName(id, language)} (${cityOf(id)})` })),
    [alias, language],
  );
  return <AutocompleteInput {...input} choices={choices} translateChoice={false} autoHighlight validate={required()} />;
}
