import { Box, Button, Typography } from '@mui/material';
import { getMe } from '@river-ferry/contract/accounts';
import { confirmSession, getSessionNeed } from '@river-ferry/contract/office/authenticators';
import { formatPhone } from '@river-ferry/domain/phone';
import { SECOND } from '@river-ferry/domain/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef } from 'react';
import { useLogout } from 'react-admin';
import { sessionEvents, sessionToken } from '../kit/api.ts';
import { api, Loaded } from '../kit/index.ts';
import { rolesOf, UserContext } from '../kit/user.ts';
import { CodeForm } from './code-form.tsx';
import { Gate } from './gate.tsx';
import { useTexts } from './texts.ts';

/** A page that is left open asks for nothing, so this is how soon it closes once the right to it has ended. */
const CHECK_EVERY = 5 * SECOND;

async function readStanding() {
  const [user, { need }] = await Promise.all([api(getMe), api(getSessionNeed)]);
  return { user, need };
}

/** Shows its children only while the session may work here. */
export function Admission({ children }: { children: ReactNode }): ReactNode {
  const t = useTexts();
  const logout = useLogout();
  const queryClient = useQueryClient();
  const standing = useQuery({
    queryKey: ['api', 'standing'],
    queryFn: readStanding,
    refetchInterval: CHECK_EVERY,
    refetchIntervalInBackground: true,
  });
  const { user, need } = standing.data ?? {};

  useEffect(() => {
    const leave = (): void => void (sessionToken.get() && logout());
    if (need === 'sign_in') leave();
    sessionEvents.addEventListener('ended', leave);
    return () => sessionEvents.removeEventListener('ended', leave);
  }, [logout, need]);

  // What was read under other rights, such as another carrier's, must not stay on screen or in memory.
  const rights = user && JSON.stringify([user.id, user.isAdmin, user.staff, need]);
  const lastRights = useRef(rights);
  useEffect(() => {
    if (lastRights.current && lastRights.current !== rights) {
      void queryClient.resetQueries({ queryKey: ['api'], predicate: ({ queryKey }) => queryKey[1] !== 'standing' });
    }
    lastRights.current = rights;
  }, [queryClient, rights]);

  if (!user || need === 'sign_in') {
    return (
      <Box component="main" p={3}>
        <Loaded query={standing}>{() => null}</Loaded>
      </Box>
    );
  }
  const signOut = <Button onClick={() => logout(undefined, undefined, false)}>{t('signOut')}</Button>;
  if (need === 'authenticator_code') {
    const confirm = (code: string): Promise<unknown> =>
      api(confirmSession, { body: { code } }).finally(standing.refetch);
    return (
      <Gate title={t('authenticator')}>
        <Typography color="text.secondary">{t('authenticatorHint')}</Typography>
        <CodeForm label={t('authenticatorCode')} onCode={confirm} />
        {signOut}
      </Gate>
    );
  }
  if (need || rolesOf(user).length === 0) {
    const lack = need ? 'noAuthenticator' : 'noRole';
    return (
      <Gate title={t(lack)}>
        <Typography>{t(`${lack}Hint`, { phone: formatPhone(user.phone) })}</Typography>
        <Button variant="contained" onClick={() => standing.refetch()}>
          {t('checkAgain')}
        </Button>
        {signOut}
      </Gate>
    );
  }
  return (
    <UserContext key={rights} value={user}>
      {children}
    </UserContext>
  );
}
