import { Button, Stack, Typography } from '@mui/material';
import { type Dispute, decideDispute } from '@river-ferry/contract/office/captains';
import { versionOf } from '@river-ferry/contract/shown';
import type { Pin } from '@river-ferry/contract/taxi';
import { coordinatesText } from '@river-ferry/domain/geo';
import { type ReactNode, useState } from 'react';
import { maxLength, TextInput } from 'react-admin';
import { Badge, Facts, FormDialog, Panel, PhoneLink, useCommand, useFormat } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

const VERDICTS = ['upheld', 'waived'] as const;
const STEPS = ['acceptedAt', 'arrivedAt', 'startedAt', 'endedAt'] as const;

export function DisputeCard({ ride }: { ride: Dispute }): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const decide = useCommand(decideDispute);
  const [verdict, setVerdict] = useState<(typeof VERDICTS)[number] | null>(null);
  const { id, dispute, charge } = ride;
  const fee = ride.cancelCause === 'no_show' ? 'noShow' : 'fee';
  const title = t(ride.status === 'cancelled' ? fee : 'fare', { charge });
  const place = (pin: Pin): string => (pin.pier ? format.name(pin.pier) : coordinatesText(pin));
  const person = (name: string | undefined, phone: string | null): ReactNode => (
    <>
      {name}
      <br />
      <PhoneLink phone={phone} />
    </>
  );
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
          [t('passenger'), person(ride.passenger.name, ride.passengerPhone)],
          [t('captain'), person(ride.captain?.name, ride.captainPhone)],
        ]}
      />
      <Typography variant="body2" color="text.secondary">
        {STEPS.flatMap((step) => (ride[step] ? `${t(step)}\u00A0${format.time(ride[step])}` : [])).join(' · ')}
      </Typography>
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
          {t(`hint_${verdict}`)}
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
