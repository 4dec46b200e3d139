import type { Captain } from '@river-ferry/contract/captains';
import type { CaptainStatus } from '@river-ferry/domain/captain';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement, ReactNode } from 'react';
import { useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { captainResource } from '../../sync/resources/captain.ts';
import {
  Badge,
  EmptyState,
  type Glyph,
  ListGroup,
  ListRow,
  SavedDataState,
  Screen,
  type Tone,
} from '../../ui/index.ts';
import { useTexts } from './texts.ts';

const LOOKS: Record<CaptainStatus, { icon: Glyph; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'warn' },
  verified: { icon: BadgeCheck, tone: 'good' },
  blocked: { icon: Ban, tone: 'bad' },
};

const openOnboarding = (): void => router.push('/onboarding');

/** Why this person can't take passengers, and what comes next. */
export function Standing({ captain }: { captain: Captain | null }): ReactElement {
  const t = useTexts();
  if (captain === null) {
    const action = { label: t('register'), onPress: openOnboarding };
    return <EmptyState icon={Sailboat} title={t('inviteTitle')} message={t('inviteMessage')} action={action} />;
  }
  if (captain.status === 'blocked') {
    const reason = captain.statusNote ? `${t('blockedReason', { reason: captain.statusNote })}\n\n` : '';
    return <EmptyState {...LOOKS.blocked} title={t('blockedTitle')} message={reason + t('blockedMessage')} />;
  }
  return (
    <EmptyState
      {...LOOKS.pending}
      title={t('pendingTitle')}
      message={t('pendingMessage', { boat: captain.boat.name })}
      action={{ label: t('changeDetails'), variant: 'secondary', onPress: openOnboarding }}
    />
  );
}

interface CaptainsTabProps {
  title: string;
  children(captain: Captain): ReactNode;
}

/** A tab that only a captain can use. Anyone else is told how to become one. */
export function CaptainsTab({ title, children }: CaptainsTabProps): ReactNode {
  const saved = useResource(captainResource);
  if (saved.data) return children(saved.data);
  return (
    <Screen title={title} back={false} onRefresh={saved.refresh}>
      <SavedDataState of={saved}>
        <Standing captain={null} />
      </SavedDataState>
    </Screen>
  );
}

/** For the profile. Crew with no boat of their own get nothing. */
export function BoatRow(): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  const captain = useResource(captainResource).data;
  if (!captain) return null;
  const { boat, rating, ratingCount, status } = captain;
  const facts = [
    boat.regNumber,
    t('seats', { count: boat.capacity }),
    rating !== null && t('rating', { rating: format.decimal(rating), count: ratingCount }),
  ];
  return (
    <ListGroup>
      <ListRow
        icon={Sailboat}
        title={boat.name}
        subtitle={facts.filter(Boolean).join(' · ')}
        below={<Badge {...LOOKS[status]} label={t(status)} />}
        onPress={status === 'blocked' ? undefined : openOnboarding}
      />
    </ListGroup>
  );
}
