import { Alert, Button, Skeleton, Stack, Typography } from '@mui/material';
import { Unanswered } from '@river-ferry/contract/command-sender';
import { isRefusal } from '@river-ferry/contract/refusal';
import type { LucideIcon } from 'lucide-react';
import { createContext, type ReactNode, useContext } from 'react';
import { useLostCommands } from './commands.ts';
import type { Pages } from './data.ts';
import { useErrorText } from './i18n.ts';
import { useKitTexts } from './texts.ts';
import { useRescue } from './unread.ts';

export function Waiting(): ReactNode {
  const t = useKitTexts();
  return (
    <Stack gap={1.5} role="status" aria-label={t('loading')}>
      <Skeleton variant="rounded" height={40} width="40%" />
      <Skeleton variant="rounded" height={140} />
    </Stack>
  );
}

/** It goes when the outcome is known, which is then told above the page. */
function NoAnswer({ error }: { error: Unanswered }): ReactNode {
  const errorText = useErrorText();
  const isUnknown = useLostCommands().some(({ clientId, settlement }) => clientId === error.clientId && !settlement);
  return isUnknown && <Alert severity="warning">{errorText(error)}</Alert>;
}

/** Words an error; nothing when there is none. A change's failure outlives a refresh that takes this away. */
export function Failure({ error, retry }: { error: unknown; retry?: () => unknown }): ReactNode {
  const t = useKitTexts();
  const errorText = useErrorText();
  useRescue(error);
  if (!error) return null;
  if (error instanceof Unanswered) return <NoAnswer error={error} />;
  const action = retry && (
    <Button color="inherit" size="small" onClick={() => retry()}>
      {t('retry')}
    </Button>
  );
  return (
    <Alert severity="error" action={action}>
      {errorText(error)}
    </Alert>
  );
}

export interface Loading<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

/** The data below is left over from before a refresh that failed. */
const IsUnconfirmed = createContext(false);

interface LoadedProps<Data> {
  query: Loading<Data>;
  children(data: Data): ReactNode;
}

/** A skeleton, then the data or the failure. When only a refresh fails, the data stays, and so does a form on it. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  if (data === undefined && !error) return <Waiting />;
  return (
    <>
      <Failure error={error} retry={isRefusal(error) ? undefined : refetch} />
      <IsUnconfirmed value={Boolean(error)}>{data !== undefined && children(data)}</IsUnconfirmed>
    </>
  );
}

/** `Loaded` over `usePages`: the items so far, and a button for more. */
export function LoadedPages<Item>({
  pages,
  children,
}: {
  pages: Pages<Item>;
  children(items: Item[]): ReactNode;
}): ReactNode {
  const t = useKitTexts();
  return (
    <Loaded query={pages}>
      {(data) => (
        <>
          {children(data.pages.flatMap((page) => page.items))}
          {pages.hasNextPage && (
            <Button
              onClick={() => pages.fetchNextPage()}
              loading={pages.isFetchingNextPage}
              sx={{ alignSelf: 'center' }}
            >
              {t('more')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  action?: ReactNode;
}

/** Says that there is nothing, unless the last try to find out has failed. */
export function Empty({ icon: Icon, title, hint, action }: EmptyProps): ReactNode {
  if (useContext(IsUnconfirmed)) return null;
  return (
    <Stack alignItems="center" textAlign="center" gap={1} py={4} color="text.secondary">
      <Icon size={36} strokeWidth={1.5} />
      <Typography fontWeight={600} color="text.primary">
        {title}
      </Typography>
      {hint && <Typography maxWidth={440}>{hint}</Typography>}
      {action}
    </Stack>
  );
}
