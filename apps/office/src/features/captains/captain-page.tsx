import { Alert, Button } from '@mui/material';
import {
  approveCaptain,
  barCaptain,
  getOfficeCaptain,
  type OfficeCaptain,
} from '@river-ferry/contract/office/captains';
import { versionOf } from '@river-ferry/contract/shown';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { Link, useParams } from 'react-router-dom';
import {
  ConfirmDialog,
  Facts,
  FormDialog,
  FormRow,
  Loaded,
  Moment,
  Page,
  Panel,
  PhoneLink,
  Photo,
  useCommand,
  useFormat,
  useRead,
  useWrite,
} from '../../kit/index.ts';
import { Standing } from './standing.tsx';
import { useTexts } from './texts.ts';

function CaptainView({ captain }: { captain: OfficeCaptain }): ReactNode {
  const [t, format] = [useTexts(), useFormat()];
  const [approve, bar] = [useWrite(approveCaptain), useCommand(barCaptain)];
  /** The version that was on screen when the button was pressed. */
  const [checked, setChecked] = useState<number | null>(null);
  const [isBlocking, setIsBlocking] = useState(false);
  const { id, status, boat, rating } = captain;
  const admit = t(status === 'blocked' ? 'unblock' : 'verify');
  const actions = (
    <>
      <Button component={Link} to={`/payouts/captain/${id}`}>
        {t('payouts')}
      </Button>
      {status !== 'blocked' && (
        <Button variant="outlined" color="error" onClick={() => setIsBlocking(true)}>
          {t('block')}
        </Button>
      )}
      {status !== 'verified' && (
        <Button variant="contained" onClick={() => setChecked(captain.version)}>
          {admit}
        </Button>
      )}
    </>
  );
  return (
    <Page title={captain.name || boat.name} subtitle={<Standing status={status} />} back="/captains" actions={actions}>
      {captain.statusNote && <Alert severity="warning">{captain.statusNote}</Alert>}
      <Panel>
        <FormRow min={320}>
          <Photo id={boat.photoId} alt={t('photo')} width={560} />
          <Facts
            of={[
              [t('boat'), boat.name],
              [t('regNumber'), boat.regNumber],
              [t('capacity'), boat.capacity],
              [t('licence'), captain.licenceNumber],
              [t('phone'), <PhoneLink key="phone" phone={captain.phone} />],
              [t('rating'), rating !== null && `${format.decimal(rating)} (${captain.ratingCount})`],
              [t('since'), <Moment key="at" at={captain.createdAt} />],
            ]}
          />
        </FormRow>
      </Panel>
      {checked !== null && (
        <ConfirmDialog
          title={`${boat.name}, ${boat.regNumber}`}
          confirmLabel={admit}
          onConfirm={() => approve.mutateAsync({ params: { id }, body: { version: checked } })}
          onClose={() => setChecked(null)}
        >
          {t('verifyHint')}
        </ConfirmDialog>
      )}
      {isBlocking && (
        <FormDialog
          title={captain.name}
          submitLabel={t('block')}
          isDestructive
          defaultValues={{ reason: '' }}
          version={versionOf(barCaptain, captain)}
          onSubmit={(body, shown) => bar.mutateAsync({ params: { id }, body, shown })}
          onClose={() => setIsBlocking(false)}
        >
          {captain.statusNote && <Alert severity="warning">{captain.statusNote}</Alert>}
          {t('blockHint')}
          <TextInput source="reason" label={t('reason')} validate={[required(), maxLength(300)]} autoFocus />
        </FormDialog>
      )}
    </Page>
  );
}

export default function CaptainPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useRead(getOfficeCaptain, { params: { id } })}>
      {(captain) => <CaptainView captain={captain} />}
    </Loaded>
  );
}
