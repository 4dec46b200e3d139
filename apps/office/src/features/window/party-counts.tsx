import { Checkbox, FormControlLabel, Stack, TextField, Typography } from '@mui/material';
import type { CarrierTerms } from '@river-ferry/contract/trips';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import type { ReactNode } from 'react';
import { FormRow, useFormat, useKitTexts } from '../../kit/index.ts';
import { type Draft, KINDS, type Kind } from './draft.ts';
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

export function PartyCounts({ draft, carrier, onChange }: DraftProps): ReactNode {
  const t = useTexts();
  const kindText = useKindText();
  const format = useFormat();
  const { counts } = draft;
  const mayNeedAdult = counts.child > 0 && counts.adult + counts.concession === 0 && carrier.aloneFromAge > 0;
  const reminders = [
    counts.child > 0 && t('checkChild', { age: carrier.childUnderAge }),
    mayNeedAdult && t('checkEscort', { age: carrier.aloneFromAge }),
    counts.lap > 0 && t('checkLap', { age: carrier.lapChildMaxAge }),
    counts.concession > 0 && format.name({ name: carrier.concessionText, nameEn: carrier.concessionTextEn }),
  ].filter(Boolean);
  function setCount(kind: Kind, typed: string): void {
    const count = Math.min(MAX_TRAVELLERS, Math.max(0, Math.trunc(Number(typed)) || 0));
    onChange({ ...draft, counts: { ...counts, [kind]: count } });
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
            onFocus={({ target }) => target.select()}
          />
        ))}
      </FormRow>
      {reminders.length > 0 && (
        <Typography variant="body2" color="text.secondary">
          {reminders.join(' ')}
        </Typography>
      )}
      {mayNeedAdult && carrier.needsSexAndCitizenship && (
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
