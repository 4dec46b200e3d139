import { Unanswered } from '@river-ferry/contract/command-sender';
import type { ReactElement } from 'react';
import { useIsStanding } from '../data/index.ts';
import { useErrorText } from '../i18n/index.ts';
import { Banner, type BannerProps } from './banner.tsx';

interface FailureBannerProps extends Partial<Pick<BannerProps, 'title' | 'message' | 'action' | 'onDismiss'>> {
  error: unknown;
}

/** Why an action failed, or that its outcome is still unknown. Nothing when there is no error. */
export function FailureBanner({ error, title, ...props }: FailureBannerProps): ReactElement | null {
  const errorText = useErrorText();
  if (!useIsStanding(error)) return null;
  if (error instanceof Unanswered) return <Banner tone="warn" title={errorText(error)} />;
  return <Banner {...props} tone="bad" title={title ?? errorText(error)} />;
}
