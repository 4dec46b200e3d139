import type { Voyage } from '@river-ferry/contract/trips';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSelector } from '@xstate/react';
import { Redirect } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentType, type ReactElement, useContext, useState } from 'react';
import { useIsOnline } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { Banner, EmptyState, ErrorState, LoadingState, Screen } from '../../ui/index.ts';
import { useTicketWords } from '../ticket/index.ts';
import type { Sailing } from './draft.ts';
import { useTexts } from './texts.ts';
import { FlowContext, useCheckout } from './use-checkout.ts';

/** Shows a step of the checkout, or the search if no voyage has been chosen. */
export function WithSailing({ step: Step }: { step: ComponentType<{ sailing: Sailing }> }): ReactElement | null {
  const sailing = useSelector(useCheckout(), ({ context }) => context.sailing);
  const { paths } = useContext(FlowContext);
  // A purchase empties the draft just as its steps are dismissed, and they must not redirect on their way out.
  const [wasOpenedEmpty] = useState(sailing === null);
  if (sailing) return <Step sailing={sailing} />;
  return wasOpenedEmpty ? <Redirect href={paths.search} /> : null;
}

/** The screen of a step whose data hasn't come yet. */
export function StepNotReady({ title, queries }: { title: string; queries: UseQueryResult[] }): ReactElement {
  const t = useTexts();
  const isOnline = useIsOnline();
  const failed = queries.filter((query) => query.isError);
  return (
    <Screen title={title}>
      {!isOnline ? (
        <EmptyState icon={WifiOff} title={t('offlineTitle')} message={t('offlineMessage')} />
      ) : failed[0] ? (
        <ErrorState error={failed[0].error} onRetry={() => Promise.all(failed.map((query) => query.refetch()))} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function useSailingCaption(): (voyage: Voyage) => string {
  const format = useFormat();
  return ({ from, to }) =>
    `${format.name(from)} — ${format.name(to)} · ${format.dateTime(from.departAt).replaceAll(' ', '\u00A0')}`;
}

export function LostPlaces({ onChooseAgain }: { onChooseAgain?: () => void }): ReactElement | null {
  const t = useTexts();
  const words = useTicketWords();
  const placeIds = useSelector(useCheckout(), ({ context }) => context.lostPlaces);
  if (placeIds.length === 0) return null;
  return (
    <Banner
      tone="bad"
      title={t('justTaken', { places: placeIds.map(words.place) })}
      message={t('justTakenHint')}
      action={onChooseAgain && { label: t('chooseAgain'), onPress: onChooseAgain }}
    />
  );
}
