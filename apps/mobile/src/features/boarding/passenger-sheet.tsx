import type { CrewTrip, ListedTicket } from '@river-ferry/contract/boarding';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Divider,
  EmptyState,
  Entry,
  FilterField,
  List,
  Row,
  Sheet,
  space,
  Text,
} from '../../ui/index.ts';
import { useDescribe } from './describe.ts';
import { passengerFinder } from './find-passengers.ts';
import { useTexts } from './texts.ts';

interface Actions {
  onBoard(ticket: ListedTicket): void;
  onUndo(ticket: ListedTicket): void;
}

function StatusBadge({ status, usedAt }: ListedTicket): ReactElement | null {
  const t = useTexts();
  const format = useFormat();
  if (status === 'refunded') return <Badge tone="bad" label={t(usedAt ? 'returnedAboard' : 'returned')} />;
  return usedAt ? <Badge tone="good" icon={Check} label={t('isAboard', { time: format.time(usedAt) })} /> : null;
}

function PassengerRow({
  trip,
  ticket,
  actions,
}: {
  trip: CrewTrip;
  ticket: ListedTicket;
  actions?: Actions;
}): ReactElement {
  const t = useTexts();
  const describe = useDescribe(trip);
  const name = describe.name(ticket);
  const buttons = actions && (
    <>
      {ticket.status === 'valid' && (
        <Button label={t('board')} aria-label={t('boardWho', { name })} onPress={() => actions.onBoard(ticket)} />
      )}
      {ticket.usedAt !== null && (
        <Button
          variant="plain"
          label={t('undo')}
          aria-label={t('undoWho', { name })}
          onPress={() => actions.onUndo(ticket)}
        />
      )}
    </>
  );
  return (
    <Entry aside={buttons} style={{ paddingVertical: space.md }}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" color="quiet">
        {describe.details(ticket)}
      </Text>
      <Row style={{ marginTop: space.xs }}>
        <StatusBadge {...ticket} />
      </Row>
    </Entry>
  );
}

interface PassengerSheetProps {
  trip: CrewTrip;
  tickets: readonly ListedTicket[];
  title?: string;
  /** Without them the list is only for reading. */
  actions?: Actions;
  /** Above the search. */
  children?: ReactNode;
  onClose(): void;
}

export function PassengerSheet({
  trip,
  tickets,
  title,
  actions,
  children,
  onClose,
}: PassengerSheetProps): ReactElement {
  const t = useTexts();
  const [typed, setTyped] = useState('');
  const find = useMemo(() => passengerFinder(tickets), [tickets]);
  return (
    <Sheet visible tall title={title ?? t('passengers')} onClose={onClose}>
      {children}
      <FilterField label={t('search')} value={typed} onChangeText={setTyped} autoFocus={actions !== undefined} />
      <List
        data={find(typed)}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <PassengerRow trip={trip} ticket={item} actions={actions} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={Users}
            tone="neutral"
            title={t(typed ? 'noMatch' : 'noPassengers')}
            message={typed ? t('noMatchMessage') : undefined}
          />
        }
      />
    </Sheet>
  );
}
