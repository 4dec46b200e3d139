import { getPhoto } from '@river-ferry/contract/photos';
import { base64 } from '@scure/base';
import { skipToken, useQuery } from '@tanstack/react-query';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useApi } from '../../data/index.ts';
import { Icon, makeStyles, radius } from '../../ui/index.ts';

interface BoatPhotoProps {
  photoId: string | null;
  /** A square of 56 points unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

/** A drawn boat stands in until the photo has come. It is fetched here because the request needs the user's token. */
export function BoatPhoto({ photoId, style }: BoatPhotoProps): ReactElement {
  const api = useApi();
  const styles = useStyles();
  async function fetchPhoto(id: string): Promise<string> {
    const { bytes } = await api(getPhoto, { params: { id } });
    return `data:image/jpeg;base64,${base64.encode(bytes)}`;
  }
  const { data: uri } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: photoId ? () => fetchPhoto(photoId) : skipToken,
    staleTime: Infinity,
  });
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={Sailboat} color="action" size={26} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.actionSoft,
  },
}));
