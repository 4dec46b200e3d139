import { type CarrierRow, saveCarrier } from '@river-ferry/contract/office/carriers';
import { versionOf } from '@river-ferry/contract/shown';
import { type ReactNode, useState } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { v7 as uuid } from 'uuid';
import { FormDialog, useWrite, ZoneInput } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

export function CarrierDialog({ carrier, onClose }: { carrier?: CarrierRow; onClose(): void }): ReactNode {
  const t = useTexts();
  const navigate = useNavigate();
  const save = useWrite(saveCarrier);
  const [id] = useState(() => carrier?.id ?? uuid());
  return (
    <FormDialog
      title={carrier?.name ?? t('add')}
      defaultValues={{ name: carrier?.name ?? '', timeZone: carrier?.timeZone ?? 'Europe/Moscow' }}
      version={carrier && versionOf(saveCarrier, carrier)}
      onSubmit={(body, shown) =>
        save.mutateAsync({ params: { id }, body, shown }).then(() => carrier ?? navigate(`/carriers/${id}`))
      }
      onClose={onClose}
    >
      <TextInput source="name" label={t('name')} validate={[required(), maxLength(100)]} autoFocus />
      <ZoneInput source="timeZone" label={t('zone')} helperText={t('zoneHint')} />
    </FormDialog>
  );
}
