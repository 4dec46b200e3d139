import { Alert, Button } from '@mui/material';
import { Unreachable } from '@river-ferry/contract/client';
import { Unanswered } from '@river-ferry/contract/command-sender';
import { isRefusal } from '@river-ferry/contract/refusal';
import { useIsFetching } from '@tanstack/react-query';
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
  /** The form opened before the page had fetched its own last change, so that version is about to be replaced. */
  isCatchingUp: boolean;
  /** Says that a save with no answer went through, or offers the other person's values where both changed the same. */
  notice: ReactNode;
  /** Whether a failure has turned out untrue, or the notice says it already. */
  replaces(failure: unknown): boolean;
  onSaved(values: Values): void;
  onFailed(values: Values, failure: unknown): void;
}

/** Moves a form on to the record's latest version only after the page's own change, or once a refusal has told the person. */
export function useFormVersion<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  latest: Saved<Values>,
): FormVersion<Values> {
  const t = useKitTexts();
  const [base, setBase] = useState({ ...latest, isBehind: false });
  const isRefreshing = useIsFetching({ predicate: ({ state }) => state.isInvalidated }) > 0;
  const [isCatchingUp, setCatchingUp] = useState(isRefreshing && latest.version !== undefined);
  const [clashes, setClashes] = useState<Clash[]>([]);
  const [side, setSide] = useState<'mine' | 'theirs'>('mine');
  const [unanswered, setUnanswered] = useState<Values>();
  const [hasLanded, setLanded] = useState(false);

  function fill(values: Values, marked: readonly Clash[]): void {
    form.reset(values, { keepDefaultValues: true });
    for (const { path, mine } of marked) {
      // A value inside a table has no field of its own to carry the words.
      if (path.length === 1 && !Array.isArray(mine)) form.setError(path[0] as Path<Values>, { message: t('clash') });
    }
  }

  useEffect(() => {
    if (!isRefreshing) setCatchingUp(false);
    if (latest.version === base.version) return;
    const isOwn = unanswered !== undefined && isSame(unanswered, latest.values);
    if (!base.isBehind && !isCatchingUp && !isOwn) return;
    const mine = form.getValues();
    const { merged, clashes } = mergeEdits(isOwn ? unanswered : base.values, mine, latest.values);
    form.reset(latest.values, { keepValues: true });
    if (!isSame(mine, latest.values)) fill(merged, clashes);
    setBase({ ...latest, isBehind: false });
    setClashes(clashes);
    setSide('mine');
    setUnanswered(undefined);
    setLanded(isOwn);
  });

  function swap(): void {
    const next = side === 'mine' ? 'theirs' : 'mine';
    fill(
      clashes.reduce((values, clash) => withValueAt(values, clash.path, clash[next]), form.getValues()),
      clashes,
    );
    setSide(next);
  }

  const clashNotice = clashes.length > 0 && (
    <Alert severity="warning" icon={false}>
      {t(side === 'mine' ? 'showingMine' : 'showingTheirs', { number: clashes.length })}
      <Button color="inherit" size="small" variant="outlined" onClick={swap} sx={{ display: 'flex', mt: 1 }}>
        {t(side === 'mine' ? 'useTheirs' : 'useMine')}
      </Button>
    </Alert>
  );
  return {
    version: base.version,
    isCatchingUp,
    replaces: (failure) => hasLanded || (clashes.length > 0 && isRefusal(failure, 'record_changed')),
    notice: hasLanded && !form.formState.isDirty ? <Alert severity="success">{t('wentThrough')}</Alert> : clashNotice,
    onSaved(values) {
      setBase({ ...base, values, isBehind: true });
      setClashes([]);
      setUnanswered(undefined);
      setLanded(false);
    },
    onFailed(values, failure) {
      setLanded(false);
      if (failure instanceof Unreachable && !(failure instanceof Unanswered)) setUnanswered(values);
      if (!isRefusal(failure, 'record_changed')) return;
      setBase({ ...base, isBehind: true });
      void queryClient.invalidateQueries({ queryKey: ['api'] }, { cancelRefetch: false });
    },
  };
}
