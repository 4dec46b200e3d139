import type { ReactElement } from 'react';
import { useResource } from '../../data/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import { Banner } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** What signing out would do to a captain's work. */
export function DutyWarning(): ReactElement | null {
  const t = useTexts();
  const captain = useResource(captainResource).data;
  const isOnRide = captain?.activeRide?.kind === 'taxi';
  if (!isOnRide && !captain?.online) return null;
  return <Banner tone="warn" title={t('signOutOffline')} message={t(isOnRide ? 'signOutOnRide' : 'signOutOffers')} />;
}
