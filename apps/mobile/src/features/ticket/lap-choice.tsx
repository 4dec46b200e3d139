import type { Ticket } from '@river-ferry/contract/bookings';
import { shownName } from '@river-ferry/domain/names';
import type { ReactElement } from 'react';
import { ListGroup, RadioRow, Section } from '../../ui/index.ts';
import { useTravellerTexts } from './traveller-texts.ts';
import { useTicketWords } from './words.ts';

interface LapChoiceProps {
  child: Ticket;
  adults: readonly Ticket[];
  /** Null returns the child's ticket too. */
  chosenId: string | null;
  onChoose(adultId: string | null): void;
}

/** Who takes the lap child of a ticket that is being returned. */
export function LapChoice({ child, adults, chosenId, onChoose }: LapChoiceProps): ReactElement {
  const t = useTravellerTexts();
  const words = useTicketWords();
  const title = t('whoTakes', { name: shownName(child) ?? '' });
  return (
    <Section title={title}>
      <ListGroup role="radiogroup" aria-label={title}>
        {adults.map((adult) => (
          <RadioRow
            key={adult.id}
            title={t('ridesWith', { name: shownName(adult) ?? '' })}
            subtitle={words.placeOf(adult)}
            selected={adult.id === chosenId}
            onPress={() => onChoose(adult.id)}
          />
        ))}
        <RadioRow
          title={t('staysHome')}
          subtitle={t('staysHomeHint')}
          selected={chosenId === null}
          onPress={() => onChoose(null)}
        />
      </ListGroup>
    </Section>
  );
}
