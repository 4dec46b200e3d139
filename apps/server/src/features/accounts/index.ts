import { getMe, requestCode, signOut, updateMe, updateProfile, verifyCode } from '@river-ferry/contract/accounts';
import { RESEND_WAIT } from '@river-ferry/domain/sign-in';
import { SECOND } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../infra/feature.ts';
import { handle, handleAction, handleRead, handleWrite } from '../../infra/handlers.ts';
import { authServiceFor } from './auth-service.ts';
import { deviceEndpoints } from './devices.ts';
import { changeProfile, readProfile } from './profile.ts';
import { signOutSessions } from './sessions.ts';
import { sessions } from './tables.ts';

export { isServedPhone, signIn, spendGuess } from './auth-service.ts';
export { readDevices } from './devices.ts';
export { mayHaveLostNumber } from './dormancy.ts';
export { endLink, type IssuedLink, issueLink, lockLink } from './links.ts';
export { accountFor, changeProfile, readProfile, requireEmail, requireProfile, updateUser } from './profile.ts';
export { addReviewer } from './reviewers.ts';
export { authenticate, endSessions, noteOwnerProved, openSession } from './sessions.ts';

export const accountsFeature: Feature = {
  endpoints: [
    handle(requestCode, async (app, { address, body: { phone, language } }) => {
      await authServiceFor(app, { address, language }).requestCode(phone);
      return { phone, resendInSeconds: RESEND_WAIT / SECOND };
    }),
    handle(verifyCode, (app, { address, body: { phone, code, language, device } }) =>
      authServiceFor(app, { address, language, device }).verifyCode(phone, code),
    ),
    handle(signOut, async (app, { caller: { userId, sessionId } }) => {
      await app.transaction((tx) => signOutSessions(app, tx, userId, eq(sessions.id, sessionId)));
      return {};
    }),
    ...deviceEndpoints,
    handleRead(getMe, (scope, { caller }) => readProfile(scope, caller.userId)),
    handleWrite(updateMe, async (tx, { caller, body }) => {
      await changeProfile(tx, caller.userId, body);
      return readProfile(tx, caller.userId);
    }),
  ],
  actions: [handleAction(updateProfile, (tx, { caller, payload }) => changeProfile(tx, caller.userId, payload))],
  topics: [{ kind: 'user', mayFollow: async (_, caller, id) => caller.userId === id }],
};
