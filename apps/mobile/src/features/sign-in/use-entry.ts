import type { SignedIn } from '@river-ferry/contract/accounts';
import type { PlainApi } from '@river-ferry/contract/commands';
import type { DeviceFacts } from '@river-ferry/contract/devices';
import { usePhone, useSession } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { deviceModel } from '../../platform/device-model.ts';
import { useTheme } from '../../ui/index.ts';
import { adoptPreferences } from './adopt-preferences.ts';

interface Entry {
  byCode(phone: string, code: string): Promise<void>;
  /** For the requests that follow a `proof_needed`. */
  byProof(ask: (api: PlainApi, device: DeviceFacts) => Promise<SignedIn>): Promise<void>;
}

/** The ways into an account. Each says which device this is, so that the account knows it the next time. */
export function useEntry(): Entry {
  const phone = usePhone();
  const language = useLanguage();
  const { role } = useTheme();
  const { verifyCode, saveProfile } = useSession();
  const describe = async (): Promise<DeviceFacts> => ({
    key: await phone.deviceKey(),
    app: role,
    model: deviceModel().slice(0, 60),
  });
  return {
    async byCode(number, code) {
      adoptPreferences(await verifyCode(number, code, language, await describe()), saveProfile);
    },
    async byProof(ask) {
      const { token, user } = await ask(phone.guestApi, await describe());
      await phone.signIn(token, user);
      adoptPreferences(user, saveProfile);
    },
  };
}
