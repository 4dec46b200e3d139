import { Button, Stack, Typography } from '@mui/material';
import { type Dispute, decideDispute } from '@river-ferry/contract/office/captains';
import { versionOf } from '@river-ferry/contract/shown';
import type { Pin } from '@river-ferry/contract/taxi';
import { pinName } from '@river-ferry/domain/pins';
import { isOwedBackByCaptain } from '@river-ferry/domain/taxi';
import { type ReactNode, useState } from 'react';
import { maxLength, TextInput } from 'react-admin';
import { Badge, Facts, FormDialog, Panel, useCommand, useFormat } from '../../kit/index.ts';
import { Person } from './person.tsx';
import { RideCourse } from './ride-course.tsx';
import { useTexts } from './texts.ts';

const VERDICTS = ['upheld', 'waived'] as const;

export function DisputeCard({ ride }: { ride: Dispute }): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const decide = useCommand(decideDispute);
  const [verdict, setVerdict] = useState<(typeof VERDICTS)[number] | null>(null);
  const { id, dispute, charge } = ride;
  const fee = ride.cancelCause === 'no_show' ? 'noShow' : 'fee';
  const title = t(ride.status === 'cancelled' ? fee : 'fare', { charge });
  const place = (pin: Pin): string => format.name(pinName(pin));
  const isOwedBack = isOwedBackByCaptain(ride.settlement, dispute?.status);
  const standing = ride.settlement ?? 'unpaid';
  const outcome = dispute && dispute.status !== 'open' && <Badge label={t(dispute.status)} />;
  return (
    <Panel
      title={title}
      hint={`${format.dateTime(ride.createdAt)}, ${place(ride.pickup)} — ${place(ride.dropoff)}`}
      actions={outcome}
    >
      <Typography
        component="blockquote"
        maxWidth={760}
        pl={2}
        borderLeft={3}
        borderColor="secondary.main"
        whiteSpace="pre-line"
        sx={{ overflowWrap: 'anywhere' }}
      >
        {dispute?.reason}
      </Typography>
      <Facts
        of={[
          [t('passenger'), <Person key="who" name={ride.passenger.name} phone={ride.passengerPhone} />],
          [t('captain'), <Person key="who" name={ride.captain?.name} phone={ride.captainPhone} />],
          [t('standing'), t(isOwedBack ? 'stands_owedBack' : `stands_${standing}`)],
        ]}
      />
      {ride.afterCancel === 'recorded' && <Typography>{t(ride.sharedRideId ? 'wasShared' : 'wasRecorded')}</Typography>}
      <RideCourse ride={ride} />
      {dispute?.answer && (
        <Typography maxWidth={760} whiteSpace="pre-line" sx={{ overflowWrap: 'anywhere' }}>
          <b>{t('answer')}:</b> {dispute.answer}
        </Typography>
      )}
      {!outcome && (
        <Stack direction="row" gap={1} flexWrap="wrap">
          {VERDICTS.map((each) => (
            <Button key={each} variant="outlined" onClick={() => setVerdict(each)}>
              {t(`do_${each}`)}
            </Button>
          ))}
        </Stack>
      )}
      {verdict && (
        <FormDialog
          title={title}
          submitLabel={t(`do_${verdict}`)}
          defaultValues={{ answer: '' }}
          onSubmit={({ answer }, shown) => decide.mutateAsync({ params: { id }, body: { verdict, answer }, shown })}
          version={versionOf(decideDispute, ride)}
          onClose={() => setVerdict(null)}
        >
          {t(`hint_${verdict}_${standing === 'waived' ? 'unpaid' : standing}`)}
          <TextInput
            source="answer"
            label={t('answer')}
            multiline
            minRows={2}
            parse={String}
            validate={maxLength(500)}
          />
        </FormDialog>
      )}
    </Panel>
  );
}
