import { Button, Link, Stack, Typography } from '@mui/material';
import { type AttentionItem, settleAttention } from '@river-ferry/contract/office/today';
import { needsNote, type Remedy, remediesFor } from '@river-ferry/domain/attention';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import {
  downloadFile,
  Facts,
  Failure,
  FormDialog,
  PhoneLink,
  serverNow,
  useCommand,
  useDone,
  useFormat,
  VoyageName,
} from '../../kit/index.ts';
import { useAttentionWords } from './attention-words.ts';
import { useTexts } from './texts.ts';

export function AttentionCard({ item }: { item: AttentionItem }): ReactNode {
  const t = useTexts();
  const format = useFormat();
  const done = useDone();
  const words = useAttentionWords(item);
  const settle = useCommand(settleAttention);
  const [asked, setAsked] = useState<Remedy | null>(null);
  const { sent, facts } = item;
  const isAboutRide = item.kind === 'started_after_cancel';
  const params = { id: item.id };
  const choose = (remedy: Remedy): void =>
    remedy === 'retry' ? settle.mutate({ params, body: { remedy } }) : setAsked(remedy);

  return (
    <Stack component="li" gap={1.5} pl={2} borderLeft={3} borderColor="secondary.main">
      <div>
        <Typography component="h3" fontWeight={600}>
          {words.title}
        </Typography>
        <Typography variant="body2" color="text.secondary">
          {format.age(serverNow() - Date.parse(item.createdAt))}
        </Typography>
      </div>
      <Typography maxWidth={760}>{words.story}</Typography>
      <Facts
        of={[
          [t('route'), item.voyage && <VoyageName key="voyage" voyage={item.voyage} />],
          [t('places'), facts.placeIds?.join(', ')],
          [t('takings'), item.kind === 'work_not_sent' && facts.amount ? format.money(facts.amount) : undefined],
          [t('scanned'), facts.codes?.map(formatTicketCode).join(', ')],
          [t('passenger'), item.passengerPhone && <PhoneLink key="phone" phone={item.passengerPhone} />],
          [words.sender, item.senderPhone && <PhoneLink key="phone" phone={item.senderPhone} />],
        ]}
      />
      <Stack direction="row" gap={1} flexWrap="wrap" alignItems="center">
        {isAboutRide && (
          <Button variant="contained" component={RouterLink} to={`/cancelled-rides?ride=${item.subjectId}`}>
            {t('openRide')}
          </Button>
        )}
        {remediesFor(item.kind).map((remedy, index) => (
          <Button
            key={remedy}
            variant={index === 0 && !isAboutRide ? 'contained' : 'outlined'}
            disabled={settle.isPending}
            onClick={() => choose(remedy)}
          >
            {words.remedy(remedy)}
          </Button>
        ))}
        {sent && (
          <Button
            startIcon={<Download />}
            onClick={() =>
              downloadFile({
                bytes: new TextEncoder().encode(sent),
                contentType: 'application/json',
                fileName: 'request.json',
              })
            }
          >
            {t('sent')}
          </Button>
        )}
        {item.bookingId && (
          <Link component={RouterLink} to={`/bookings/${item.bookingId}`} p={1}>
            {t('booking')}
          </Link>
        )}
      </Stack>
      {!asked && <Failure error={settle.error} />}
      {asked && (
        <FormDialog
          title={words.title}
          submitLabel={words.remedy(asked)}
          defaultValues={{ note: '' }}
          onSubmit={({ note }) =>
            settle.mutateAsync({ params, body: { remedy: asked, note } }).then(() => done(t('settled')))
          }
          onClose={() => setAsked(null)}
        >
          <TextInput
            source="note"
            label={t('note')}
            parse={String}
            autoFocus
            validate={needsNote(item.kind, asked) ? [required(), maxLength(500)] : maxLength(500)}
          />
        </FormDialog>
      )}
    </Stack>
  );
}
