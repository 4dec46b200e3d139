import { PASSENGER_APP_SCHEME } from '@river-ferry/contract/payments';
import { closePage } from '../../platform/links.ts';

const RETURN_LINK = new RegExp(`^${PASSENGER_APP_SCHEME}:/+((?:booking|order)/[\\w-]+)/pay$`);

let shownPath: string | undefined;

export function noteShownPath(path: string | undefined): void {
  shownPath = path;
}

/** Where a link that reached the running app leads: nowhere, if it is a payment's return and that bill is on screen. */
export function landingOf(link: string): string | null {
  const [, bill] = RETURN_LINK.exec(link) ?? [];
  if (!bill) return link;
  closePage();
  // The app often hears the outcome first, and has moved on from the payment to the ticket or the ride.
  return shownPath === `/${bill}/pay` || shownPath === `/${bill}` ? null : link;
}
