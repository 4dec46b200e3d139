import { describeBrowser } from '@river-ferry/domain/user-agent';

export function deviceModel(): string {
  return describeBrowser(navigator.userAgent);
}
