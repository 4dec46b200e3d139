import { type ImportResult, importTimetable } from '@river-ferry/contract/office/imports';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { api, useSettled } from '../../kit/index.ts';
import type { ImportQuery } from './choices.ts';
import type { ChosenFile } from './file-picker.tsx';

const TYPING_PAUSE = 500;

export interface Preview {
  query: UseQueryResult<ImportResult>;
  /** The last answer for this file, which stays on screen while the next is fetched. */
  result: ImportResult | undefined;
  /** True when `result` answers the very choices that are on screen. */
  isCurrent: boolean;
}

export function usePreview(file: ChosenFile, wanted: ImportQuery): Preview {
  const wantedText = JSON.stringify(wanted);
  const askedText = useSettled(wantedText, TYPING_PAUSE);

  const query = useQuery({
    queryKey: ['import preview', file.key, askedText],
    queryFn: () => api(importTimetable, { query: { ...JSON.parse(askedText), dryRun: true }, body: file.bytes }),
    placeholderData: (previous) => previous,
    // An answer can be megabytes: don't compare it with the last, keep it, or fetch it unasked.
    structuralSharing: false,
    gcTime: 0,
    staleTime: Number.POSITIVE_INFINITY,
  });
  return { query, result: query.data, isCurrent: askedText === wantedText && query.isSuccess && !query.isFetching };
}
