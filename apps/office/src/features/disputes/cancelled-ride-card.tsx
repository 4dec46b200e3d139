import { Button, Stack, Typography } from '@mui/material';
import { type CancelledRide, recordTookPlace } from '@river-ferry/contract/office/cancelled-rides';
import { type ReactNode, useState } from 'react';
import { maxLength, RadioButtonGroupInput, required, TextInput } from 'react-admin';
import { Badge, Facts, FormDialog, Panel, useCommand, useDone, useFormat } from '../../kit/index.ts';
import { useCancelledTexts } from './cancelled-texts.ts';
import { Person } from './person.tsx';

const SETTLEMENTS = ['due', 'direct'] as const;

function Report({ report }: { report: NonNullable<CancelledRide['report']> }): ReactNode {
  const [t, format] = [useCancelledTexts(), useFormat()];
  const said = [
    report.checkedInAt && t('saidCheckedIn', { at: format.dateTime(report.checkedInAt) }),
    report.startedAt && t('saidStarted', { at: format.dateTime(report.startedAt) }),
    report.finishedAt && t('saidFinished', { at: format.dateTime(report.finishedAt) }),
    report.isPaidDirectly && t('saidPaid'),
  ];
  return <Typography maxWidth={760}>{t('said', { what: said.filter(Boolean).join('; ') })}</Typography>;
}

export function CancelledRideCard({ ride }: { ride: CancelledRide }): ReactNode {
  const [t, format, done] = [useCancelledTexts(), useFormat(), useDone()];
  const record = useCommand(recordTookPlace);
  const [isAsked, setAsked] = useState(false);
  const { id, kind, fare, report, passengers, cancelCause } = ride;
  const title = `${format.name(ride.from)} — ${format.name(ride.to)}`;
  const people = passengers.map((person) => <Person key={person.id} {...person} />);
  return (
    <Panel
      title={title}
      hint={[format.dateTime(ride.at), cancelCause && t(`by_${cancelCause}`)].filter(Boolean).join(' · ')}
      actions={report && <Badge tone="warning" label={t('reported')} />}
    >
      {report && <Report report={report} />}
      <Facts
        of={[
          [t('fare'), format.money(fare)],
          [t('captain'), <Person key="who" {...ride.captain} />],
          [t(people.length > 1 ? 'passengers' : 'passenger'), people.length > 0 && people],
        ]}
      />
      <Stack direction="row">
        <Button variant={report ? 'contained' : 'outlined'} onClick={() => setAsked(true)}>
          {t('record')}
        </Button>
      </Stack>
      {isAsked && (
        <FormDialog<{ settlement: (typeof SETTLEMENTS)[number]; note: string }>
          title={title}
          submitLabel={t('record')}
          defaultValues={{ settlement: report?.isPaidDirectly ? 'direct' : 'due', note: '' }}
          onSubmit={(how) =>
            record.mutateAsync({ params: { kind, id }, body: { ...how, fare } }).then(() => done(t('recorded')))
          }
          onClose={() => setAsked(false)}
        >
          {t(`hint_${kind}`)}
          <RadioButtonGroupInput
            source="settlement"
            label={t('fareIs', { fare })}
            row={false}
            translateChoice={false}
            choices={SETTLEMENTS.map((each) => ({ id: each, name: t(each) }))}
          />
          <TextInput source="note" label={t('note')} parse={String} validate={[required(), maxLength(500)]} />
        </FormDialog>
      )}
    </Panel>
  );
}
