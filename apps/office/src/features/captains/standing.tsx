import type { CaptainStatus } from '@river-ferry/domain/captain';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

const TONES: Record<CaptainStatus, Tone> = { pending: 'warning', verified: 'success', blocked: 'error' };

export function Standing({ status }: { status: CaptainStatus }): ReactNode {
  return <Badge tone={TONES[status]} label={useTexts()(status)} />;
}
