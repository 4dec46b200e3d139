import { Alert, Button } from '@mui/material';
import { isRefusal } from '@river-ferry/contract/refusal';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { type Clash, isSame, mergeEdits, withValueAt } from './merge-edits.ts';
import { queryClient } from './query-client.ts';
import { useKitTexts } from './texts.ts';

interface Saved<Values> {
  values: Values;
  version: string | undefined;
}

interface FormVersion<Values> {
  /** The version that the form was filled from, however much newer the page's own copy has become. */
  version: string | undefined;
  /** Offers the other person's values where both changed the same ones. */
  notice: ReactNode;
  onSaved(values: Values): void;
  onFailed(failure: unknown): void;
}

/** Moves a form on to the record's latest version only after its own save, or once a refusal has told the person. */
export function useFormVersion<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  latest: Saved<Values>,
): FormVersion<Values> {
  const t = useKitTexts();
  const [base, setBase] = useState({ ...latest, isBehind: false });
  const [clashes, setClashes] = useState<Clash[]>([]);
  const [side, setSide] = useState<'mine' | 'theirs'>('mine');

  function fill(values: Values, marked: readonly Clash[]): void {
    form.reset(values, { keepDefaultValues: true });
    for (const { path, mine } of marked) {
      // A value inside a table has no field of its own to carry the words.
      if (path.length === 1 && !Array.isArray(mine)) form.setError(path[0] as Path<Values>, { message: t('clash') });
    }
  }

  useEffect(() => {
    if (!base.isBehind || latest.version === base.version) return;
    const mine = form.getValues();
    const { merged, clashes } = mergeEdits(base.values, mine, latest.values);
    form.reset(latest.values, { keepValues: true });
    if (!isSame(mine, latest.values)) fill(merged, clashes);
    setBase({ ...latest, isBehind: false });
    setClashes(clashes);
    setSide('mine');
  });

  function swap(): void {
    const next = side === 'mine' ? 'theirs' : 'mine';
    fill(
      clashes.reduce((values, clash) => withValueAt(values, clash.path, clash[next]), form.getValues()),
      clashes,
    );
    setSide(next);
  }

  return {
    version: base.version,
    notice: clashes.length > 0 && (
      <Alert severity="warning">
        {t(side === 'mine' ? 'showingMine' : 'showingTheirs', { number: clashes.length })}
        <Button color="inherit" size="small" variant="outlined" onClick={swap} sx={{ display: 'flex', mt: 1 }}>
          {t(side === 'mine' ? 'useTheirs' : 'useMine')}
        </Button>
      </Alert>
    ),
    onSaved(values) {
      setBase({ ...base, values, isBehind: true });
      setClashes([]);
    },
    onFailed(failure) {
      if (!isRefusal(failure, 'record_changed')) return;
      setBase({ ...base, isBehind: true });
      void queryClient.invalidateQueries({ queryKey: ['api'] }, { cancelRefetch: false });
    },
  };
}
