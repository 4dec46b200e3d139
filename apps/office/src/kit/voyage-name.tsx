import { Link } from '@mui/material';
import type { VoyageLabel } from '@river-ferry/contract/office/voyages';
import type { ReactNode } from 'react';
import { useFormat } from './i18n.ts';

/** A saved voyage opens in a new tab, since this stands in previews over a form that is not saved yet. */
export function VoyageName({ voyage: { id, departAt, from, to } }: { voyage: VoyageLabel }): ReactNode {
  const format = useFormat();
  const text = `${format.dateTime(departAt)}, ${format.name(from)} — ${format.name(to)}`;
  return id ? (
    <Link href={`/voyages/${id}`} target="_blank">
      {text}
    </Link>
  ) : (
    text
  );
}
