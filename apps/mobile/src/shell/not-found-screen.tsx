import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../ui/index.ts';
import { useTexts } from './texts.ts';

export function NotFoundScreen(): ReactElement {
  const t = useTexts();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title={t('notFoundTitle')}
        message={t('notFoundMessage')}
        action={{ label: t('toStart'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
