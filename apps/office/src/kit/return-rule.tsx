import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import { ReturnRule as RuleSchema } from '@river-ferry/contract/trips';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import type { ReturnRule } from '@river-ferry/domain/returns';
import { Plus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { type FieldValues, get, useFieldArray, useWatch } from 'react-hook-form';
import { FormRow } from './form.tsx';
import { useLanguage } from './i18n.ts';
import { CountInput } from './inputs.tsx';
import { useKitTexts } from './texts.ts';

const MAX_STEPS = 10;
const HOURS_IN_YEAR = 8760;

export function ReturnRuleText({ rule }: { rule: ReturnRule }): ReactNode {
  return (
    <Box component="ul" m={0} pl={2.5}>
      {describeReturnRule(rule, useLanguage()).map((step) => (
        <li key={step}>{step}</li>
      ))}
    </Box>
  );
}

/** Holds a return rule, and shows it in the words that passengers will read. */
export function ReturnRuleInput({ source }: { source: string }): ReactNode {
  const t = useKitTexts();
  const { fields, append, remove } = useFieldArray({ name: source });
  const rule = RuleSchema.safeParse(useWatch({ name: source })).data;
  const isRepeated = (hours: number, values: FieldValues): string | undefined =>
    (get(values, source) as ReturnRule).filter((step) => step.hoursBefore === hours).length > 1
      ? t('sameHours')
      : undefined;

  return (
    <FormRow min={320}>
      <Stack gap={2} role="group" aria-label={t('returnRule')}>
        {fields.map(({ id }, index) => (
          <Stack key={id} direction="row" gap={1} alignItems="start">
            <CountInput
              source={`${source}.${index}.hoursBefore`}
              label={t('hoursBefore')}
              min={0}
              max={HOURS_IN_YEAR}
              check={isRepeated}
            />
            <CountInput source={`${source}.${index}.refundPct`} label={t('refundPct')} min={0} max={100} />
            <IconButton aria-label={t('removeStep', { number: index + 1 })} onClick={() => remove(index)}>
              <X />
            </IconButton>
          </Stack>
        ))}
        <Button
          startIcon={<Plus />}
          disabled={fields.length >= MAX_STEPS}
          onClick={() => append({ hoursBefore: null, refundPct: null })}
          sx={{ alignSelf: 'start' }}
        >
          {t('addStep')}
        </Button>
      </Stack>
      {rule && (
        <Stack gap={0.5} p={2} borderRadius={1} bgcolor="background.default">
          <Typography variant="body2" color="text.secondary">
            {t('passengersRead')}
          </Typography>
          <ReturnRuleText rule={rule} />
        </Stack>
      )}
    </FormRow>
  );
}
