import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, TextField, Typography } from '@mui/material';
import { type AccountRow, giveNumber, issueAuthenticatorLink } from '@river-ferry/contract/office/accounts';
import { versionOf } from '@river-ferry/contract/shown';
import { formatPhone } from '@river-ferry/domain/phone';
import { type ReactNode, useId, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { Failure, FormDialog, Moment, PhoneInput, useDone, useKitTexts, useUser, useWrite } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

interface Props {
  account: AccountRow;
  onClose(): void;
}

const nameOf = ({ name, phone }: AccountRow): string => name ?? formatPhone(phone);

export function NumberDialog({ account, onClose }: Props): ReactNode {
  const t = useTexts();
  const done = useDone();
  const give = useWrite(giveNumber);
  return (
    <FormDialog
      title={t('numberTitle', { name: nameOf(account) })}
      submitLabel={t('setNumber')}
      defaultValues={{ phone: '', reason: '' }}
      version={versionOf(giveNumber, account)}
      onSubmit={(body, shown) =>
        give.mutateAsync({ params: { id: account.id }, body, shown }).then(() => done(t('numberSet')))
      }
      onClose={onClose}
    >
      <Typography>{t('numberHint')}</Typography>
      <PhoneInput source="phone" label={t('ownersPhone')} isRequired autoFocus />
      <TextInput source="reason" label={t('reason')} parse={String} validate={[required(), maxLength(300)]} />
    </FormDialog>
  );
}

export function LinkDialog({ account, onClose }: Props): ReactNode {
  const [t, kit] = [useTexts(), useKitTexts()];
  const titleId = useId();
  const isOwn = useUser().id === account.id;
  const issue = useWrite(issueAuthenticatorLink);
  const [isCopied, setCopied] = useState(false);
  const link = issue.data;
  const warning = account.hasAuthenticator && !isOwn ? t('stopsPresent') : '';
  return (
    <Dialog open onClose={link ? undefined : onClose} fullWidth aria-labelledby={titleId}>
      <DialogTitle id={titleId}>{t('linkTitle', { name: nameOf(account) })}</DialogTitle>
      <DialogContent>
        <Stack gap={2}>
          <Typography>{link ? t('passItOn') : `${t('linkHint')} ${warning}`}</Typography>
          {link && (
            <TextField
              label={t('oneTimeLink')}
              value={link.url}
              multiline
              onFocus={({ target }) => target.select()}
              slotProps={{ input: { readOnly: true } }}
              helperText={
                <>
                  {t('worksUntil')} <Moment at={link.expiresAt} />
                </>
              }
            />
          )}
          <Failure error={issue.error} />
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{kit('close')}</Button>
        {link ? (
          <Button
            variant="contained"
            onClick={() =>
              navigator.clipboard.writeText(link.url).then(
                () => setCopied(true),
                () => undefined,
              )
            }
          >
            {t(isCopied ? 'copied' : 'copy')}
          </Button>
        ) : (
          <Button
            variant="contained"
            loading={issue.isPending}
            onClick={() => issue.mutate({ params: { id: account.id } })}
          >
            {t('makeLink')}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
