import { useState } from 'react';

export interface Review<Preview> {
  preview: Preview;
  /** The first answer stands, so a dialog may say yes and then close. */
  answer(isConfirmed: boolean): Promise<void>;
}

/** Lets a submit wait while a person looks at a preview: `if (!(await ask(preview))) return false`. */
export function useReview<Preview>(): [Review<Preview> | null, (preview: Preview) => Promise<boolean>] {
  const [review, setReview] = useState<Review<Preview> | null>(null);
  const ask = (preview: Preview): Promise<boolean> =>
    new Promise((resolve) => {
      async function answer(isConfirmed: boolean): Promise<void> {
        setReview(null);
        resolve(isConfirmed);
      }
      setReview({ preview, answer });
    });
  return [review, ask];
}
