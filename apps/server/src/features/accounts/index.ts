import { getMe, requestCode, signOut, updateMe, updateProfile, verifyCode } from '@river-ferry/contract/accounts';
import { RESEND_WAIT } from '@river-ferry/domain/sign-in';
import { SECOND } from '@river-ferry/domain/time';
import type { Feature } from '../../infra/feature.ts';
import { handle, handleAction, handleRead, handleWrite } from '../../infra/handlers.ts';
import { authServiceFor } from './auth-service.ts';
import { changeProfile, readProfile } from './profile.ts';
import { endSession } from './sessions.ts';

export { isServedPhone } from './auth-service.ts';
export { accountFor, changeProfile, readProfile, requireEmail, requireProfile, updateUser } from './profile.ts';
export { authenticate, openSession } from './sessions.ts';

export const accountsFeature: Feature = {
  endpoints: [
    handle(requestCode, async (app, { address, body: { phone, language } }) => {
      await authServiceFor(app, { address, language }).requestCode(phone);
      return { phone, resendInSeconds: RESEND_WAIT / SECOND };
    }),
    handle(verifyCode, (app, { address, body: { phone, code, language } }) =>
      authServiceFor(app, { address, language }).verifyCode(phone, code),
    ),
    handle(signOut, async (app, { caller }) => {
      await app.transaction((tx) => endSession(app, tx, caller));
      return {};
    }),
    handleRead(getMe, (scope, { caller }) => readProfile(scope, caller.userId)),
    handleWrite(updateMe, async (tx, { caller, body }) => {
      await changeProfile(tx, caller.userId, body);
      return readProfile(tx, caller.userId);
    }),
  ],
  actions: [handleAction(updateProfile, (tx, { caller, payload }) => changeProfile(tx, caller.userId, payload))],
  topics: [{ kind: 'user', mayFollow: async (_, caller, id) => caller.userId === id }],
};
