import { savePier } from '@river-ferry/contract/office/piers';
import type { Pier } from '@river-ferry/contract/piers';
import { versionOf } from '@river-ferry/contract/shown';
import { nearestOf } from '@river-ferry/domain/geo';
import { type ReactNode, useEffect, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { v7 as uuid } from 'uuid';
import {
  FormDialog,
  FormRow,
  type FormShown,
  useDone,
  useFormat,
  useKitTexts,
  usePiers,
  useWrite,
  ZoneInput,
} from '../../kit/index.ts';
import { PierMap } from './pier-map.tsx';
import { pointText, readPoint } from './point-text.ts';
import { useTexts } from './texts.ts';

function Whereabouts({ isNew }: { isNew: boolean }): ReactNode {
  const t = useTexts();
  const piers = usePiers();
  const { setValue, formState } = useFormContext();
  const point = readPoint(useWatch({ name: 'point' }) ?? '');
  const likelyZone = isNew && !formState.dirtyFields.timeZone && point && nearestOf(piers, point)?.timeZone;
  useEffect(() => {
    if (likelyZone) setValue('timeZone', likelyZone);
  }, [likelyZone, setValue]);
  return (
    <>
      <FormRow min={260}>
        <TextInput
          source="point"
          label={t('point')}
          helperText={t('pointHint')}
          validate={[required(), (typed) => (readPoint(typed) ? undefined : t('badPoint'))]}
        />
        <ZoneInput source="timeZone" label={t('zone')} />
      </FormRow>
      <PierMap
        piers={piers}
        point={point}
        onPoint={(at) => setValue('point', pointText(at), { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}

export function PierDialog({ pier, onClose }: { pier: Pier | null; onClose(): void }): ReactNode {
  const [t, kit, format, done] = [useTexts(), useKitTexts(), useFormat(), useDone()];
  const save = useWrite(savePier);
  const [id] = useState(() => pier?.id ?? uuid());
  const { name = '', nameEn = '', timeZone = 'Europe/Moscow' } = pier ?? {};
  const values = { name, nameEn, timeZone, point: pier ? pointText(pier) : '' };

  async function submit({ point, ...rest }: typeof values, shown: FormShown): Promise<void> {
    const at = readPoint(point);
    if (!at) throw new Error('The coordinates were not validated');
    const { voyagesChanged: voyages } = await save.mutateAsync({ params: { id }, body: { ...rest, ...at }, shown });
    done(voyages > 0 ? t('savedFor', { voyages }) : kit('saved'));
  }
  return (
    <FormDialog
      title={pier ? format.name(pier) : t('add')}
      width="md"
      defaultValues={values}
      version={pier ? versionOf(savePier, pier) : undefined}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormRow min={260}>
        <TextInput source="name" label={t('name')} validate={[required(), maxLength(200)]} autoFocus />
        <TextInput source="nameEn" label={t('nameEn')} validate={[required(), maxLength(200)]} />
      </FormRow>
      <Whereabouts isNew={!pier} />
    </FormDialog>
  );
}
