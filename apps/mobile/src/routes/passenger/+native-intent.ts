import { landingOf } from '../../features/payment/return-link.ts';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return initial ? path : landingOf(path);
}
