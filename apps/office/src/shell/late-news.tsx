import { Alert, AlertTitle, Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { Unreachable } from '@river-ferry/contract/client';
import type { LostCommand } from '@river-ferry/contract/command-sender';
import { SECOND } from '@river-ferry/domain/time';
import { type ReactNode, useEffect, useId, useLayoutEffect } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';
import { useCommands, useErrorText, useKitTexts, useLostCommands } from '../kit/index.ts';
import { showUnread, useUnread } from '../kit/unread.ts';

const ASK_EVERY = 3 * SECOND;

interface NewsProps {
  title: string;
  severity: 'success' | 'warning' | 'error';
  headline: string;
  label?: string;
  onRead(): void;
  children?: ReactNode;
}

/** Only its button closes it, and that doesn't take the focus: an Enter meant for the page must not dismiss it. */
function News({ title, severity, headline, label, onRead, children }: NewsProps): ReactNode {
  const t = useKitTexts();
  const titleId = useId();
  return (
    <Dialog open fullWidth maxWidth="xs" aria-labelledby={titleId}>
      <DialogTitle id={titleId}>{title}</DialogTitle>
      <DialogContent>
        <Alert severity={severity}>
          <AlertTitle>{headline}</AlertTitle>
          {children}
        </Alert>
      </DialogContent>
      <DialogActions>
        <Button variant="contained" onClick={onRead}>
          {label ?? t('close')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

function Settled({ clientId, reminder: { what, done, toldAt }, settlement }: LostCommand): ReactNode {
  const t = useKitTexts();
  const errorText = useErrorText();
  const commands = useCommands();
  const navigate = useNavigate();
  const onRead = (): void => void commands.acknowledge(clientId);
  if (settlement?.outcome === 'refused') {
    return <News title={what} severity="error" headline={errorText(settlement.error)} onRead={onRead} />;
  }
  const exit = toldAt && settlement?.reply ? { label: t('show'), onRead: () => navigate(toldAt) } : { onRead };
  return (
    <News title={what} severity="success" headline={t('wentThrough')} {...exit}>
      {done}
    </News>
  );
}

function Unread(): ReactNode {
  const t = useKitTexts();
  const errorText = useErrorText();
  const unread = useUnread();
  const onRead = (): void => showUnread(null);
  // What the end of a session took off the screen is nothing to the next user.
  useLayoutEffect(() => showUnread(null), []);
  if (!unread) return null;
  if ('error' in unread && unread.error instanceof Unreachable)
    return <News title={t('noAnswer')} severity="warning" headline={t('checkThePage')} onRead={onRead} />;
  if ('error' in unread)
    return <News title={t('notDone')} severity="error" headline={errorText(unread.error)} onRead={onRead} />;
  return (
    <News title={unread.dialog} severity="warning" headline={t('notDone')} onRead={onRead}>
      {t('changedMeanwhile')}
    </News>
  );
}

/** Above every page: commands whose outcome is unknown or came late, and refusals that lost their place on screen. */
export function LateNews(): ReactNode {
  const t = useKitTexts();
  const commands = useCommands();
  const { pathname } = useLocation();
  const lost = useLostCommands();
  const isWaiting = lost.some(({ settlement }) => !settlement);
  useEffect(() => {
    if (!isWaiting) return;
    void commands.settle();
    const timer = setInterval(() => commands.settle(), ASK_EVERY);
    return () => clearInterval(timer);
  }, [commands, isWaiting]);

  const untold = lost.filter(
    ({ reminder, settlement }) =>
      reminder.toldAt !== pathname || (settlement && !(settlement.outcome === 'done' && settlement.reply)),
  );
  const settled = untold.find(({ settlement }) => settlement);
  return (
    <>
      {untold
        .filter(({ settlement }) => !settlement)
        .map(({ clientId, reminder }) => (
          <Alert key={clientId} severity="warning" className="no-print">
            <AlertTitle>{reminder.what}</AlertTitle>
            {t('stillUnknown')}
          </Alert>
        ))}
      {settled && <Settled key={settled.clientId} {...settled} />}
      <Unread />
    </>
  );
}
