import type { Language } from '@river-ferry/contract/fields';
import { openPage } from '../../platform/links.ts';
import { serverUrl } from '../../platform/server-url.ts';
import { showFailure } from '../../ui/index.ts';

export function openPolicy(language: Language): void {
  openPage(`${serverUrl}/privacy?lang=${language}`).catch(showFailure);
}
