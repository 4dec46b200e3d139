import { isRefusal } from '@river-ferry/contract/refusal';
import { useState } from 'react';

export interface Review<Preview> {
  preview: Preview;
  /** Why the person is asked a second time. */
  refusal: unknown;
  /** The first answer stands, so a dialog may say yes and then close. */
  answer(isConfirmed: boolean): Promise<void>;
}

interface Reviewed<Preview> {
  preview(): Promise<Preview>;
  /** False when there is nothing to look at. */
  isWorthAsking?(preview: Preview): boolean;
  save(preview: Preview): Promise<unknown>;
}

/**
 * Lets a submit wait while a person looks at a preview, and asks again if its figures have changed by the time of the
 * save. It gives false when the person backs out.
 */
export function useReview<Preview>(): [Review<Preview> | null, (steps: Reviewed<Preview>) => Promise<boolean>] {
  const [review, setReview] = useState<Review<Preview> | null>(null);
  const ask = (preview: Preview, refusal: unknown): Promise<boolean> =>
    new Promise((resolve) => {
      async function answer(isConfirmed: boolean): Promise<void> {
        setReview(null);
        resolve(isConfirmed);
      }
      setReview({ preview, refusal, answer });
    });

  async function run(steps: Reviewed<Preview>, refusal?: unknown): Promise<boolean> {
    const preview = await steps.preview();
    const mustAsk = refusal !== undefined || (steps.isWorthAsking?.(preview) ?? true);
    if (mustAsk && !(await ask(preview, refusal))) return false;
    try {
      await steps.save(preview);
      return true;
    } catch (failure) {
      if (!isRefusal(failure, 'figures_changed')) throw failure;
      return run(steps, failure);
    }
  }
  return [review, run];
}
