import { Button, IconButton, Stack, Typography } from '@mui/material';
import { ReturnRule } from '@river-ferry/contract/trips';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { NumberInput } from 'react-admin';
import { useFieldArray, useWatch } from 'react-hook-form';
import { defineTexts, useLanguage } from './i18n.ts';

const MAX_STEPS = 10;
const MAX_HOURS = 8760;

const useTexts = defineTexts('returnRuleInput', {
  en: {
    hours: 'Hours before',
    refund: 'Refund, %',
    add: 'Add a step',
    remove: 'Remove step {{step}}',
    range: 'From 0 to {{max}}',
  },
  ru: {
    hours: 'За сколько часов',
    refund: 'Возврат, %',
    add: 'Добавить ступень',
    remove: 'Удалить ступень {{step}}',
    range: 'От 0 до {{max}}',
  },
});

/** The steps of a return rule, with the words in which passengers will read it. */
export function ReturnRuleInput({ source }: { source: string }): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  const { fields, append, remove } = useFieldArray({ name: source });
  const rule = ReturnRule.safeParse(useWatch({ name: source })).data;
  const upTo =
    (max: number) =>
    (value: number | null): string | undefined =>
      value !== null && Number.isInteger(value) && value >= 0 && value <= max ? undefined : t('range', { max });
  return (
    <Stack direction="row" flexWrap="wrap" gap={3}>
      <Stack gap={2} flex="0 1 380px" alignItems="start">
        {fields.map(({ id }, index) => (
          <Stack key={id} direction="row" gap={1} alignItems="start">
            <NumberInput
              source={`${source}.${index}.hoursBefore`}
              label={t('hours')}
              validate={upTo(MAX_HOURS)}
              helperText={false}
            />
            <NumberInput
              source={`${source}.${index}.refundPct`}
              label={t('refund')}
              validate={upTo(100)}
              helperText={false}
            />
            <IconButton aria-label={t('remove', { step: index + 1 })} onClick={() => remove(index)}>
              <Trash2 />
            </IconButton>
          </Stack>
        ))}
        <Button
          startIcon={<Plus />}
          disabled={fields.length >= MAX_STEPS}
          onClick={() => append({ hoursBefore: null, refundPct: null })}
        >
          {t('add')}
        </Button>
      </Stack>
      <Stack flex="1 1 220px" gap={0.5} color="text.secondary">
        {rule &&
          [...new Set(describeReturnRule(rule, language))].map((line) => <Typography key={line}>{line}</Typography>)}
      </Stack>
    </Stack>
  );
}
