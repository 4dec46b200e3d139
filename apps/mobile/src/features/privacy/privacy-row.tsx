import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/index.ts';
import { useTexts } from './texts.ts';

export function PrivacyRow(): ReactElement {
  const t = useTexts();
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('title')}
        subtitle={t('rowHint')}
        onPress={() => router.push('/profile/data')}
      />
    </ListGroup>
  );
}
