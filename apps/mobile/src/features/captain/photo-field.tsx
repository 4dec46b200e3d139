import { MAX_PHOTO_BYTES, uploadPhoto } from '@river-ferry/contract/photos';
import { useMutation } from '@tanstack/react-query';
import * as Picker from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useApi } from '../../data/index.ts';
import { useErrorText } from '../../i18n/index.ts';
import { readFile } from '../../platform/read-file.ts';
import { Button, Column, FieldError, Row, Text } from '../../ui/index.ts';
import { BoatPhoto } from '../boats/index.ts';
import { useTexts } from './texts.ts';

type Source = 'camera' | 'library';

const OPTIONS: Picker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // An iPhone then gives a JPEG in place of HEIC.
  preferredAssetRepresentationMode: Picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const PREVIEW = { width: '100%', height: 180 } as const;
const SHARE = { flexGrow: 1 };

/** On Android 7 to 9 the picker goes on to ask for storage, and fails without it. */
async function takePhoto(): Promise<Picker.ImagePickerResult | 'storageDenied'> {
  try {
    return await Picker.launchCameraAsync(OPTIONS);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS')
      return 'storageDenied';
    throw error;
  }
}

interface PhotoFieldProps {
  value: string;
  onChange(photoId: string): void;
  error?: string;
}

/** The photo is uploaded as soon as it is picked, so what is shown is what the server kept. */
export function PhotoField({ value, onChange, error }: PhotoFieldProps): ReactElement {
  const t = useTexts();
  const api = useApi();
  const errorText = useErrorText();

  async function pick(source: Source): Promise<'cameraDenied' | 'storageDenied' | 'photoTooLarge' | null> {
    if (source === 'camera' && !(await Picker.requestCameraPermissionsAsync()).granted) return 'cameraDenied';
    const picked = await (source === 'camera' ? takePhoto() : Picker.launchImageLibraryAsync(OPTIONS));
    if (picked === 'storageDenied') return picked;
    if (!picked.assets?.[0]) return null;
    const body = await readFile(picked.assets[0]);
    if (body.length > MAX_PHOTO_BYTES) return 'photoTooLarge';
    onChange((await api(uploadPhoto, { query: { purpose: 'boat' }, body })).id);
    return null;
  }

  const picking = useMutation({ mutationFn: pick });
  const problem = picking.error ? errorText(picking.error) : picking.data ? t(picking.data) : error;
  const button = (source: Source, icon: typeof Camera): ReactElement => (
    <Button
      label={t(source)}
      icon={icon}
      variant="secondary"
      busy={picking.isPending && picking.variables === source}
      onPress={() => picking.mutate(source)}
      style={SHARE}
    />
  );

  return (
    <Column gap="sm" role="group" aria-label={t('photo')}>
      <Text variant="label">{t('photo')}</Text>
      {value !== '' && <BoatPhoto photoId={value} style={PREVIEW} />}
      <Row wrap>
        {button('camera', Camera)}
        {button('library', Images)}
      </Row>
      {problem ? (
        <FieldError>{problem}</FieldError>
      ) : (
        <Text variant="small" color="quiet">
          {t('photoHint')}
        </Text>
      )}
    </Column>
  );
}
