import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { FARE_TYPES, type Party, partySize } from '@river-ferry/domain/fares';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { Button, Card, Sheet, Stepper, Text } from '../../ui/index.ts';
import { SearchField } from './route-fields.tsx';
import { useTexts } from './texts.ts';

/** The party changes when the sheet closes, so that each tap on a stepper isn't a search. */
export function PartyField({ party, onChange }: { party: Party; onChange: (party: Party) => void }): ReactElement {
  const t = useTexts();
  const [edited, setEdited] = useState<Party | null>(null);
  const summary = FARE_TYPES.filter((type) => party[type] > 0).map((type) => t(type, { count: party[type] }));

  function close(): void {
    if (edited) onChange(edited);
    setEdited(null);
  }

  return (
    <>
      <SearchField icon={Users} label={t('passengers')} value={summary.join(', ')} onPress={() => setEdited(party)} />
      {edited && (
        <Sheet visible title={t('passengers')} onClose={close} footer={<Button label={t('done')} onPress={close} />}>
          <Card>
            {FARE_TYPES.map((type) => {
              const others = partySize(edited) - edited[type];
              return (
                <Stepper
                  key={type}
                  label={t(`${type}Label`)}
                  hint={type === 'adult' ? undefined : t(`${type}Hint`)}
                  value={edited[type]}
                  min={others > 0 ? 0 : 1}
                  max={MAX_TRAVELLERS - others}
                  onChange={(count) => setEdited({ ...edited, [type]: count })}
                />
              );
            })}
          </Card>
          <Text variant="small" color="quiet">
            {t('lapHint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
