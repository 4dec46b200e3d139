import { authenticatorRefusals } from '@river-ferry/contract/office/authenticators';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { Access } from '@river-ferry/contract/route';
import { HOUR, type Instant } from '@river-ferry/domain/time';
import type { App, Caller } from '../feature.ts';
import type { Scope } from '../scope.ts';

const OFFICE_SIGN_IN_LIFE = 12 * HOUR;

type Roles = Pick<Caller, 'isAdmin' | 'staff'>;

const ADMITS: Record<Exclude<Access, 'public'>, (roles: Roles) => boolean> = {
  user: () => true,
  office: (roles) => roles.isAdmin || roles.staff !== null,
  cashier: (roles) => roles.staff !== null,
  operator: (roles) => roles.staff?.role === 'operator',
  admin: (roles) => roles.isAdmin,
};

const isStale = ({ signedInAt }: Caller, now: Instant): boolean => now - signedInAt >= OFFICE_SIGN_IN_LIFE;

export function holdsHighRole(roles: Roles): boolean {
  return ADMITS.admin(roles) || ADMITS.operator(roles);
}

/** Done as the caller is read, so that no route or topic that looks at a role can forget the authenticator. */
export function withholdRoles({ settings, now }: Scope, caller: Caller, isConfirmed: boolean): Caller {
  if (settings.mode !== 'serve' || !holdsHighRole(caller) || (isConfirmed && !isStale(caller, now))) return caller;
  const { isAdmin, staff } = caller;
  const until = isStale(caller, now) ? 'sign_in' : 'authenticator_code';
  return { ...caller, isAdmin: false, staff: null, withheld: { isAdmin, staff, until } };
}

export function requireAccess(app: App, access: keyof typeof ADMITS, caller: Caller): Caller {
  if (!ADMITS[access](caller.withheld ?? caller)) throw commonRefusals.forbidden();
  if (access === 'user' || app.settings.mode !== 'serve') return caller;
  if (isStale(caller, app.clock.now())) throw commonRefusals.sign_in_again();
  if (caller.withheld) throw authenticatorRefusals.authenticator_needed();
  return caller;
}
