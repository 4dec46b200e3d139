import { commonRefusals } from '@river-ferry/contract/refusal';
import type { Access } from '@river-ferry/contract/route';
import { HOUR } from '@river-ferry/domain/time';
import type { App, Caller } from '../feature.ts';

const OFFICE_SIGN_IN_LIFE = 12 * HOUR;

const ADMITS: Record<Exclude<Access, 'public'>, (caller: Caller) => boolean> = {
  user: () => true,
  office: (caller) => caller.isAdmin || caller.staff !== null,
  cashier: (caller) => caller.staff !== null,
  operator: (caller) => caller.staff?.role === 'operator',
  admin: (caller) => caller.isAdmin,
};

export function requireAccess(app: App, access: keyof typeof ADMITS, caller: Caller | null): Caller {
  if (!caller) throw commonRefusals.not_signed_in();
  if (!ADMITS[access](caller)) throw commonRefusals.forbidden();
  const isStale = app.clock.now() - caller.signedInAt >= OFFICE_SIGN_IN_LIFE;
  if (access !== 'user' && app.settings.mode === 'serve' && isStale) throw commonRefusals.sign_in_again();
  return caller;
}
