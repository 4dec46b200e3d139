import { Alert, Checkbox, FormControlLabel, Stack, TextField, Typography } from '@mui/material';
import type { CarrierTerms } from '@river-ferry/contract/trips';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import type { ReactNode } from 'react';
import { FormRow, useFormat, useKitTexts } from '../../kit/index.ts';
import { type Draft, isCount, KINDS, type Kind, partyProblem } from './draft.ts';
import { useTexts } from './texts.ts';

export interface DraftProps {
  draft: Draft;
  carrier: CarrierTerms;
  onChange(draft: Draft): void;
}

export function useKindText(): (kind: Kind) => string {
  const [t, kit] = [useTexts(), useKitTexts()];
  return (kind) => (kind === 'lap' ? t('lap') : kit(kind));
}

interface PartyCountsProps extends DraftProps {
  /** The sale was refused for a child with no adult, which goes by birth dates whatever the fares. */
  lacksAdult: boolean;
}

export function PartyCounts({ draft, carrier, lacksAdult, onChange }: PartyCountsProps): ReactNode {
  const t = useTexts();
  const kindText = useKindText();
  const format = useFormat();
  const { counts } = draft;
  const mayNeedAdult = counts.child > 0 && counts.adult + counts.concession === 0 && carrier.aloneFromAge > 0;
  const problem = partyProblem(draft);
  const reminders = [
    counts.child > 0 && t('checkChild', { age: carrier.childUnderAge }),
    mayNeedAdult && t('checkEscort', { age: carrier.aloneFromAge }),
    counts.lap > 0 && t('checkLap', { age: carrier.lapChildMaxAge }),
    counts.concession > 0 && format.name({ name: carrier.concessionText, nameEn: carrier.concessionTextEn }),
  ].filter(Boolean);
  function setCount(kind: Kind, typed: string): void {
    onChange({ ...draft, counts: { ...counts, [kind]: Number(typed) } });
  }
  return (
    <Stack gap={1}>
      <FormRow min={100}>
        {KINDS.map((kind) => (
          <TextField
            key={kind}
            type="number"
            label={kindText(kind)}
            value={String(counts[kind])}
            onChange={({ target }) => setCount(kind, target.value)}
            error={!isCount(counts[kind]) || counts[kind] > MAX_TRAVELLERS}
            onFocus={({ target }) => target.select()}
          />
        ))}
      </FormRow>
      {problem && problem !== 'nobody' && <Alert severity="error">{t(problem, { max: MAX_TRAVELLERS })}</Alert>}
      {reminders.length > 0 && (
        <Typography variant="body2" color="text.secondary">
          {reminders.join(' ')}
        </Typography>
      )}
      {((mayNeedAdult && carrier.needsSexAndCitizenship) || lacksAdult || draft.hasAdultElsewhere) && (
        <FormControlLabel
          label={t('hasAdultElsewhere')}
          control={
            <Checkbox
              checked={draft.hasAdultElsewhere ?? false}
              onChange={(_, hasAdultElsewhere) => onChange({ ...draft, hasAdultElsewhere })}
            />
          }
        />
      )}
    </Stack>
  );
}
