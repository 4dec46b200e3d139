import type { User } from '@river-ferry/contract/accounts';
import { formatPhone } from '@river-ferry/domain/phone';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { documentsResource, useResource, useSession } from '../../data/index.ts';
import {
  Card,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  makeStyles,
  Row,
  radius,
  Screen,
  Text,
  useIsTextLarge,
  useTheme,
} from '../../ui/index.ts';
import { PrivacyRow } from '../privacy/index.ts';
import { Settings } from './settings.tsx';
import { SignOut } from './sign-out.tsx';
import { useTexts } from './texts.ts';

function Identity({ user }: { user: User }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const isLarge = useIsTextLarge();
  const initials = (user.name ?? '').split(/\s+/, 2).map(([first]) => first?.toUpperCase());
  return (
    <Card>
      <Row gap="md">
        {!isLarge && (
          <View aria-hidden style={styles.avatar}>
            <Text variant="heading" color="onAction" maxFontSizeMultiplier={1}>
              {initials.join('')}
            </Text>
          </View>
        )}
        <Column gap="none" grow>
          <Text variant="heading">{user.name}</Text>
          <Text variant="small" color="quiet" tabular>
            {user.hasLostNumber ? t('noNumber') : formatPhone(user.phone)}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={1}>
            {user.email ?? t('noEmail')}
          </Text>
        </Column>
        <IconButton label={t('edit')} icon={Pencil} variant="secondary" onPress={() => router.push('/profile/edit')} />
      </Row>
    </Card>
  );
}

function DocumentsRow(): ReactElement {
  const t = useTexts();
  const count = useResource(documentsResource).data.length;
  return (
    <ListGroup>
      <ListRow
        icon={IdCard}
        title={t('documents')}
        subtitle={count > 0 ? t('documentCount', { count }) : t('noDocuments')}
        onPress={() => router.push('/documents')}
      />
    </ListGroup>
  );
}

interface ProfileScreenProps {
  /** Other features' cards under the user's own, such as a captain's boat. */
  children?: ReactNode;
}

export function ProfileScreen({ children }: ProfileScreenProps): ReactElement | null {
  const t = useTexts();
  const { role } = useTheme();
  const { user } = useSession();
  if (!user) return null;
  return (
    <Screen title={t('title')} back={false}>
      <Identity user={user} />
      {role === 'passenger' && <DocumentsRow />}
      {children}
      <Settings notifications={user.notifications} />
      <ListGroup>
        <ListRow
          icon={Smartphone}
          title={t('devices')}
          subtitle={t('devicesHint')}
          onPress={() => router.push('/profile/devices')}
        />
        <ListRow
          icon={Phone}
          title={t('changeNumber')}
          subtitle={t('changeNumberHint')}
          onPress={() => router.push('/profile/number')}
        />
      </ListGroup>
      <PrivacyRow />
      <SignOut />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  avatar: {
    width: 52,
    height: 52,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
  },
}));
