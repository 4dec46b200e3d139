import { type ListedTicket, type PassengerList, scanTicket } from '@river-ferry/contract/boarding';
import type { Verdict } from '@river-ferry/domain/boarding';
import { SECOND } from '@river-ferry/domain/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import IdCard from 'lucide-react-native/icons/id-card';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDelivery, useIsOnline } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { companionsOf } from '../../sync/gangway.ts';
import { Column, fixed, Row, radius, space } from '../../ui/index.ts';
import { useDescribe } from './describe.ts';
import { SolidButton, SolidText } from './solid.tsx';
import { useTexts } from './texts.ts';
import { type Gangway, type Outcome, stillAshore } from './use-gangway.ts';

/** A green verdict with nothing more to do makes way by itself. */
const PLAIN_GREEN_STAYS = 4 * SECOND;

interface VerdictProps {
  list: PassengerList;
  outcome: Outcome;
  gangway: Gangway;
  onAdmit(): void;
}

/** The server knows more of a code that the list lacks: it may be another trip's, or sold a second ago. */
function useSecondOpinion({ judgement, clientId }: Outcome): Verdict | undefined {
  const answer = scanTicket.result.safeParse(useDelivery(clientId)?.result).data;
  return judgement.verdict === 'unknown' ? answer?.verdict : undefined;
}

function useWhy(list: PassengerList, verdict: Verdict, ticket: ListedTicket | null): string | null {
  const t = useTexts();
  const format = useFormat();
  const describe = useDescribe(list.trip);
  const isOnline = useIsOnline();
  if (verdict === 'already_used' && ticket?.usedAt) return t('firstScan', { time: format.time(ticket.usedAt) });
  if (verdict === 'wrong_stop' && ticket) return t('wrongStopWhy', { stop: describe.stop(ticket.from) });
  if (verdict === 'returned') return t('returnedWhy');
  if (verdict === 'wrong_trip') return t('wrongTripWhy');
  if (verdict === 'unknown') return t(isOnline ? 'unknownWhy' : 'unknownOffline');
  return null;
}

export function VerdictPanel({ list, outcome, gangway, onAdmit }: VerdictProps): ReactElement {
  const t = useTexts();
  const describe = useDescribe(list.trip);
  const { judgement, boarded } = outcome;
  const { ticket } = judgement;
  const opinion = useSecondOpinion(outcome);
  const verdict = opinion === 'wrong_trip' ? opinion : judgement.verdict;
  const isJustSold = opinion === 'accepted' || opinion === 'wrong_stop';
  const why = useWhy(list, verdict, ticket);
  const isGood = verdict === 'accepted';
  const party = stillAshore(list, outcome);
  const checks = describe.checks(boarded);
  const [companion] = ticket && verdict === 'already_used' ? companionsOf(list, ticket) : [];
  const Mark = isGood ? CircleCheck : CircleX;

  const { show } = gangway;
  const plainGreen = isGood && party.length === 0 && checks.length === 0 ? boarded : null;
  useEffect(() => {
    if (!plainGreen) return;
    const timer = setTimeout(() => show(false), PLAIN_GREEN_STAYS);
    return () => clearTimeout(timer);
  }, [plainGreen, show]);

  return (
    <>
      <ScrollView role="alert" tabIndex={0} contentContainerStyle={styles.content}>
        <View aria-hidden>
          <Mark color={fixed.onSolid} size={88} strokeWidth={1.75} />
        </View>
        <SolidText variant="display" level={2}>
          {t(verdict)}
        </SolidText>
        {why && <SolidText variant="heading">{isJustSold ? t('justSold') : why}</SolidText>}
        {checks.map((check) => (
          <Row key={check} style={styles.check}>
            <IdCard color={fixed.night} size={24} />
            <SolidText variant="strong" style={{ color: fixed.night }}>
              {check}
            </SolidText>
          </Row>
        ))}
        {(boarded.length > 0 ? boarded : ticket ? [ticket] : []).map((person) => (
          <Column key={person.code} gap="none">
            <SolidText variant="heading">
              {person.id === person.code && isGood && !person.fullName ? t('soldLater') : describe.name(person)}
            </SolidText>
            <SolidText>{describe.details(person)}</SolidText>
          </Column>
        ))}
        {companion && <SolidText>{t('boardedWith', { name: describe.name(companion) })}</SolidText>}
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {party.length > 0 && (
          <>
            <SolidText variant="small" numberOfLines={2}>
              {party.map(describe.name).join(', ')}
            </SolidText>
            <SolidButton
              filled
              icon={Users}
              label={t('boardParty', { count: party.length })}
              onPress={gangway.boardParty}
            />
          </>
        )}
        {verdict === 'wrong_stop' && <SolidButton label={t('admit')} onPress={onAdmit} />}
        {isJustSold && <SolidButton label={t('checkAgain')} onPress={() => gangway.scan(judgement.text)} />}
        <Row wrap align="stretch">
          {isGood && <SolidButton label={t('undo')} onPress={() => gangway.undo(boarded)} style={styles.undo} />}
          <SolidButton filled={party.length === 0} label={t('next')} onPress={() => show(false)} style={styles.next} />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  check: { padding: space.md, borderRadius: radius.control, backgroundColor: fixed.onSolid },
  actions: { paddingHorizontal: space.lg, paddingTop: space.sm },
  undo: { flexGrow: 2 },
  next: { flexGrow: 3 },
});
