import type { ReactElement } from 'react';
import { notifications } from '../../platform/notifications.ts';
import { Banner, showFailure } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { useNoticeAccess } from './use-notice-access.ts';

/** Offers exact alarms where Android withholds them, and shows nothing elsewhere. */
export function PunctualityBanner(): ReactElement | null {
  const t = useTexts();
  const access = useNoticeAccess();
  if (!access?.isAllowed || access.isPunctual) return null;
  const allow = (): void => void notifications.askPunctuality().catch(showFailure);
  return (
    <Banner title={t('unpunctual')} message={t('unpunctualMessage')} action={{ label: t('allow'), onPress: allow }} />
  );
}
