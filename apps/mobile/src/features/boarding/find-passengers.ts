import type { ListedTicket } from '@river-ferry/contract/boarding';
import { asLatin, compact, foldName } from '@river-ferry/domain/look-alikes';
import { nameSearch, searchForm, shownName } from '@river-ferry/domain/names';
import { compareText } from '../../sync/resource.ts';

const SHORTEST_CODE_START = 4;

/** Prepares a list once for many searches: by parts of a name in any order, by place, or by a code's start. */
export function passengerFinder(tickets: readonly ListedTicket[]): (typed: string) => ListedTicket[] {
  const entries = tickets
    .map((ticket) => ({ ticket, name: foldName(ticket.fullName ?? ''), form: searchForm(shownName(ticket) ?? '') }))
    .sort(
      (a, b) =>
        Number(!a.name) - Number(!b.name) || compareText(a.name, b.name) || compareText(a.ticket.id, b.ticket.id),
    );
  return (typed) => {
    const isNamed = nameSearch(typed);
    const sign = asLatin(compact(typed));
    const isSigned = ({ placeId, code }: ListedTicket): boolean =>
      (placeId !== null && asLatin(compact(placeId)) === sign) ||
      (sign.length >= SHORTEST_CODE_START && code.startsWith(sign));
    return entries.filter(({ ticket, form }) => isNamed(form) || isSigned(ticket)).map(({ ticket }) => ticket);
  };
}
