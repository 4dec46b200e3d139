import type { CrewTrip } from '@river-ferry/contract/boarding';
import { normalizeTicketCode } from '@river-ferry/domain/ticket-code';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { Button, ListGroup, ListRow, RadioRow, Sheet, TextField } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

interface SheetProps<Value> {
  onDone(value: Value): void;
  onClose(): void;
}

export function CodeSheet({ onDone, onClose }: SheetProps<string>): ReactElement {
  const t = useTexts();
  const [typed, setTyped] = useState('');
  const [wasRefused, setRefused] = useState(false);
  const code = normalizeTicketCode(typed);
  const submit = (): void => (code ? onDone(code) : setRefused(true));
  return (
    <Sheet visible title={t('typeCode')} onClose={onClose} footer={<Button label={t('check')} onPress={submit} />}>
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        error={wasRefused && !code ? t('notACode') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        maxLength={60}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </Sheet>
  );
}

const USUAL_REASONS = ['missedStop', 'boardsEarlier', 'lateHere'] as const;

export function ReasonSheet({ onDone, onClose }: SheetProps<string>): ReactElement {
  const t = useTexts();
  const [typed, setTyped] = useState('');
  const reason = typed.replace(/\s+/g, ' ').trim();
  return (
    <Sheet
      visible
      title={t('admitTitle')}
      onClose={onClose}
      footer={<Button label={t('admitWithReason')} disabled={!reason} onPress={() => onDone(reason)} />}
    >
      <ListGroup>
        {USUAL_REASONS.map((usual) => (
          <ListRow key={usual} title={t(usual)} onPress={() => onDone(t(usual))} />
        ))}
      </ListGroup>
      <TextField label={t('otherReason')} value={typed} onChangeText={setTyped} maxLength={200} />
    </Sheet>
  );
}

export function StopSheet({
  trip,
  stop,
  onDone,
  onClose,
}: SheetProps<number> & { trip: CrewTrip; stop: number }): ReactElement {
  const t = useTexts();
  const format = useFormat();
  return (
    <Sheet visible title={t('chooseStop')} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('chooseStop')}>
        {trip.stops
          .filter(({ dropped }) => !dropped)
          .slice(0, -1)
          .map((each) => (
            <RadioRow
              key={each.index}
              title={format.name(each)}
              subtitle={format.time(each.departAt)}
              selected={each.index === stop}
              onPress={() => onDone(each.index)}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
