import { Button, Stack } from '@mui/material';
import { type NewsInput, type OfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { MAX_PHOTO_BYTES, uploadPhoto } from '@river-ferry/contract/photos';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { versionOf } from '@river-ferry/contract/shown';
import { onOwnClock } from '@river-ferry/domain/time';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { maxLength, required, SelectInput, TextInput } from 'react-admin';
import { useController } from 'react-hook-form';
import { v7 as uuid } from 'uuid';
import { api, Failure, FormDialog, FormRow, type FormShown, Photo, useWrite } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

const UPLOAD = { mutationKey: ['news picture'] };
const BLANK: NewsInput = {
  kind: 'news',
  title: '',
  body: '',
  titleEn: null,
  bodyEn: null,
  photoId: null,
  publishedAt: null,
};

function PictureInput(): ReactNode {
  const t = useTexts();
  const { field } = useController({ name: 'photoId' });
  const chooser = useRef<HTMLInputElement>(null);
  const upload = useMutation({
    ...UPLOAD,
    async mutationFn(file: File) {
      if (file.size > MAX_PHOTO_BYTES) throw commonRefusals.too_large({ maxBytes: MAX_PHOTO_BYTES });
      const body = new Uint8Array(await file.arrayBuffer());
      field.onChange((await api(uploadPhoto, { query: { purpose: 'news' }, body })).id);
    },
  });
  return (
    <>
      <Stack direction="row" gap={2} alignItems="center" flexWrap="wrap">
        <Photo id={field.value} alt={t('picture')} width={160} />
        <Button variant="outlined" loading={upload.isPending} onClick={() => chooser.current?.click()}>
          {t('choose')}
        </Button>
        {field.value && <Button onClick={() => field.onChange(null)}>{t('drop')}</Button>}
        <input
          ref={chooser}
          hidden
          type="file"
          accept="image/jpeg,image/png,image/webp"
          onChange={({ target }) => {
            if (target.files?.[0]) upload.mutate(target.files[0]);
            target.value = '';
          }}
        />
      </Stack>
      <Failure error={upload.error} />
    </>
  );
}

export function NewsDialog({ item, onClose }: { item: OfficeNews | null; onClose(): void }): ReactNode {
  const t = useTexts();
  const save = useWrite(saveNews);
  const isUploading = useIsMutating(UPLOAD) > 0;
  const [id] = useState(() => item?.id ?? uuid());
  const text = { multiline: true, minRows: 4 };
  const submit = ({ publishedAt, titleEn, bodyEn, ...rest }: NewsInput, shown: FormShown): Promise<unknown> =>
    save.mutateAsync({
      params: { id },
      shown,
      body: {
        ...rest,
        titleEn: titleEn?.trim() || null,
        bodyEn: bodyEn?.trim() || null,
        publishedAt: publishedAt ? new Date(publishedAt).toISOString() : null,
      },
    });
  return (
    <FormDialog<NewsInput>
      title={item?.title ?? t('add')}
      width="md"
      canSubmit={!isUploading}
      defaultValues={item ? { ...item, publishedAt: onOwnClock(item.publishedAt).slice(0, 16) } : BLANK}
      version={item ? versionOf(saveNews, item) : undefined}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormRow min={320}>
        <SelectInput
          source="kind"
          label={t('kind')}
          choices={[
            { id: 'news', name: t('news') },
            { id: 'offer', name: t('offer') },
          ]}
          translateChoice={false}
          validate={required()}
        />
        <TextInput source="publishedAt" type="datetime-local" label={t('publishedAt')} helperText={t('publishHint')} />
        <TextInput source="title" label={t('heading')} validate={[required(), maxLength(120)]} />
        <TextInput source="titleEn" label={t('headingEn')} validate={maxLength(120)} />
        <TextInput {...text} source="body" label={t('body')} validate={[required(), maxLength(4000)]} />
        <TextInput {...text} source="bodyEn" label={t('bodyEn')} validate={maxLength(4000)} />
      </FormRow>
      <PictureInput />
    </FormDialog>
  );
}
