import type { User } from '@river-ferry/contract/accounts';
import { createContext, useContext } from 'react';
import type { Role } from './feature.ts';

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) throw new Error('useUser needs a signed-in page');
  return user;
}

/** As on the server, an operator may do whatever a cashier may. */
export function rolesOf({ staff, isAdmin }: User): Role[] {
  const held: Record<Role, boolean> = { operator: staff?.role === 'operator', cashier: staff !== null, admin: isAdmin };
  return (Object.keys(held) as Role[]).filter((role) => held[role]);
}

export function useRoles(): Role[] {
  return rolesOf(useUser());
}
