import { Box } from '@mui/material';
import { getPhoto } from '@river-ferry/contract/photos';
import { useQuery } from '@tanstack/react-query';
import { ImageIcon } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { api } from './api.ts';

/** An uploaded picture, fetched here because the request needs the token. */
export function Photo({ id, alt, width }: { id: string | null; alt: string; width: number }): ReactNode {
  const { data } = useQuery({
    queryKey: ['photo', id],
    queryFn: () => (id ? api(getPhoto, { params: { id } }) : null),
    staleTime: Infinity,
  });
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    const made = data ? URL.createObjectURL(new Blob([data.bytes as BlobPart], { type: data.contentType })) : null;
    setUrl(made);
    return () => void (made && URL.revokeObjectURL(made));
  }, [data]);
  const frame = { width, maxWidth: '100%', aspectRatio: '4 / 3', borderRadius: 1, bgcolor: 'background.default' };
  return url ? (
    <Box component="img" src={url} alt={alt} sx={{ ...frame, display: 'block', objectFit: 'contain' }} />
  ) : (
    <Box sx={{ ...frame, display: 'grid', placeItems: 'center', color: 'text.secondary' }}>
      <ImageIcon strokeWidth={1.5} />
    </Box>
  );
}
