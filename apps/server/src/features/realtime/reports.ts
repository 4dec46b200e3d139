import type { Report } from '@river-ferry/contract/realtime';
import type { z } from 'zod';
import type { App, Caller } from '../../infra/feature.ts';

export interface ReportHandler<R extends Report = Report> {
  report: R;
  /** One socket's reports run one at a time, in order. A thrown refusal goes back as a `refused` frame. */
  run(app: App, caller: Caller, payload: z.output<R['payload']>): Promise<unknown>;
}

export function handleReport<R extends Report>(report: R, run: ReportHandler<R>['run']): ReportHandler {
  return { report, run } satisfies ReportHandler<R> as ReportHandler;
}
