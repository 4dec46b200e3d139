import { Alert, Typography } from '@mui/material';
import { listVessels } from '@river-ferry/contract/office/vessels';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { MAX_PLACES } from '@river-ferry/domain/layout';
import { describeReturnRule } from '@river-ferry/domain/return-words';
import { USUAL_RETURN_RULE } from '@river-ferry/domain/returns';
import type { ReactNode } from 'react';
import { BooleanInput, DateInput, NumberInput, SelectInput } from 'react-admin';
import { FormRow, MoneyInput, Panel, ReturnRuleInput, useKitTexts, useLanguage, useRead } from '../../kit/index.ts';
import { type Choices, isSeatCount, NEW_SALOON } from './choices.ts';
import { useTexts } from './texts.ts';

function LayoutChoice({ layoutOf }: Pick<Choices, 'layoutOf'>): ReactNode {
  const t = useTexts();
  const vessels = useRead(listVessels).data?.items ?? [];
  const layouts = [
    { id: NEW_SALOON, name: t('saloon') },
    ...vessels.map(({ id, name }) => ({ id, name: t('sameAs', { vessel: name }) })),
  ];
  const checkSeats = (seats: number | null): string | undefined =>
    isSeatCount(seats) ? undefined : t('seatsRange', { max: MAX_PLACES });
  return (
    <FormRow>
      <SelectInput
        source="layoutOf"
        margin="none"
        label={t('layout')}
        choices={layouts}
        translateChoice={false}
        isRequired
        helperText={false}
      />
      {layoutOf === NEW_SALOON && (
        <NumberInput source="seats" label={t('seats')} min={1} isRequired validate={checkSeats} />
      )}
    </FormRow>
  );
}

export function FeedTerms({ choices, hasNewVessels }: { choices: Choices; hasNewVessels: boolean }): ReactNode {
  const t = useTexts();
  const kit = useKitTexts();
  return (
    <Panel title={t('feedTerms')} hint={t('feedTermsHint')}>
      <FormRow min={140}>
        {FARE_TYPES.map((type) => (
          <MoneyInput key={type} source={type} label={kit(type)} isRequired />
        ))}
      </FormRow>
      {hasNewVessels && <LayoutChoice layoutOf={choices.layoutOf} />}
      <FormRow>
        <DateInput source="firstDay" label={t('firstDay')} helperText={t('fromToday')} />
        <DateInput source="lastDay" label={t('lastDay')} helperText={t('upToAYear')} />
      </FormRow>
      <BooleanInput source="mergePairs" label={t('mergePairs')} helperText={false} />
      {!choices.mergePairs && <Alert severity="warning">{t('mergeOff')}</Alert>}
    </Panel>
  );
}

export function RuleTerms({ isFeed, hasOwnRule }: { isFeed: boolean; hasOwnRule: boolean }): ReactNode {
  const t = useTexts();
  const language = useLanguage();
  return (
    <Panel title={t('returnRule')}>
      {!isFeed && <BooleanInput source="hasOwnRule" label={t('ownRule')} helperText={false} />}
      {isFeed || hasOwnRule ? (
        <ReturnRuleInput source="returnRule" />
      ) : (
        <Typography color="text.secondary">
          {t('usualRule')} {describeReturnRule(USUAL_RETURN_RULE, language).join('. ')}.
        </Typography>
      )}
    </Panel>
  );
}
