import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDone } from './page-state.ts';
import { SaveForm } from './save-form.tsx';
import { Loaded, type Loading } from './states.tsx';
import { useKitTexts } from './texts.ts';

interface RecordFormProps<Values> {
  query: Loading<Values>;
  onSave(request: { body: Values }): Promise<unknown>;
  children: ReactNode;
}

/** A form over one record, which is read and saved whole. */
export function RecordForm<Values extends FieldValues>({
  query,
  onSave,
  children,
}: RecordFormProps<Values>): ReactNode {
  const [t, done] = [useKitTexts(), useDone()];
  return (
    <Loaded query={query}>
      {(values) => (
        <SaveForm defaultValues={values} onSubmit={(body) => onSave({ body }).then(() => done(t('saved')))}>
          {children}
        </SaveForm>
      )}
    </Loaded>
  );
}
