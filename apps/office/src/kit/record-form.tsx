import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormShown } from './form.tsx';
import { useDone } from './page-state.ts';
import { SaveForm } from './save-form.tsx';
import { Loaded, type Loading } from './states.tsx';
import { useKitTexts } from './texts.ts';

interface RecordFormProps<Values> {
  query: Loading<Values>;
  version: string | undefined;
  onSave(request: { body: Values; shown: FormShown }): Promise<unknown>;
  children: ReactNode;
}

/** A form over one record, which is read and saved whole. */
export function RecordForm<Values extends FieldValues>({
  query,
  version,
  onSave,
  children,
}: RecordFormProps<Values>): ReactNode {
  const [t, done] = [useKitTexts(), useDone()];
  return (
    <Loaded query={query}>
      {(values) => (
        <SaveForm
          defaultValues={values}
          version={version}
          onSubmit={(body, shown) => onSave({ body, shown }).then(() => done(t('saved')))}
        >
          {children}
        </SaveForm>
      )}
    </Loaded>
  );
}
