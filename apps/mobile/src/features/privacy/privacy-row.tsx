import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/index.ts';
import { ListGroup, ListRow } from '../../ui/index.ts';
import { openPolicy } from './policy.ts';
import { useTexts } from './texts.ts';

export function PrivacyRow(): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  return (
    <ListGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('title')}
        subtitle={t('rowHint')}
        onPress={() => router.push('/profile/data')}
      />
      <ListRow icon={FileText} title={t('policy')} onPress={() => openPolicy(language)} />
    </ListGroup>
  );
}
