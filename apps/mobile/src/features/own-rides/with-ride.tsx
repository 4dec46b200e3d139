import type { OwnSharedRide } from '@river-ferry/contract/shared-rides';
import { useLocalSearchParams } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { useResource } from '../../data/index.ts';
import { ownRidesResource } from '../../sync/resources/own-rides.ts';
import { EmptyState, SavedDataState, Screen } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

/** Shows a screen for the ride that the route names, or says why it isn't there. */
export function WithRide({ children }: { children(ride: OwnSharedRide): ReactElement }): ReactElement {
  const t = useTexts();
  const { id } = useLocalSearchParams<{ id: string }>();
  const rides = useResource(ownRidesResource);
  const ride = rides.data.find((candidate) => candidate.id === id);
  if (ride) return children(ride);
  return (
    <Screen title={t('ride')}>
      <SavedDataState of={rides}>
        <EmptyState icon={CircleOff} tone="neutral" title={t('goneTitle')} message={t('goneMessage')} />
      </SavedDataState>
    </Screen>
  );
}
