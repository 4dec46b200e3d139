import { Link } from '@mui/material';
import type { VoyageLabel } from '@river-ferry/contract/office/voyages';
import type { ReactNode } from 'react';
import { useFormat } from './i18n.ts';

export function useVoyageText(): (voyage: VoyageLabel) => string {
  const format = useFormat();
  return ({ departAt, from, to }) => `${format.dateTime(departAt)}, ${format.name(from)} — ${format.name(to)}`;
}

/** A saved voyage opens in a new tab, since this stands in previews over a form that is not saved yet. */
export function VoyageName({ voyage }: { voyage: VoyageLabel }): ReactNode {
  const { id } = voyage;
  const text = useVoyageText()(voyage);
  return id ? (
    <Link href={`/voyages/${id}`} target="_blank">
      {text}
    </Link>
  ) : (
    text
  );
}
