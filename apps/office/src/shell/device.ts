import type { DeviceFacts } from '@river-ferry/contract/devices';
import { describeBrowser } from '@river-ferry/domain/user-agent';
import { v4 as uuid } from 'uuid';

const DEVICE_KEY = 'office.device';

/** The key outlives signing out, so that the account knows this browser after a winter away. */
export function thisDevice(): DeviceFacts {
  const key = localStorage.getItem(DEVICE_KEY) ?? uuid();
  localStorage.setItem(DEVICE_KEY, key);
  return { key, app: 'office', model: describeBrowser(navigator.userAgent) };
}
