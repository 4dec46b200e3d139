import { type NotificationSettings, type ProfileChange, THEMES, updateProfile } from '@river-ferry/contract/accounts';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { useEnqueue } from '../../data/index.ts';
import { languageSetting, useLanguage } from '../../i18n/index.ts';
import { notifications as systemNotifications } from '../../platform/notifications.ts';
import {
  Banner,
  ListGroup,
  Section,
  Segmented,
  SwitchRow,
  showFailure,
  themeSetting,
  useTheme,
} from '../../ui/index.ts';
import { PunctualityBanner } from '../notifications/index.ts';
import { useTexts } from './texts.ts';

// Each in its own words, so that someone who can't read the current language can still find theirs.
const LANGUAGE_OPTIONS = [
  { value: 'ru', label: 'Русский' },
  { value: 'en', label: 'English' },
] as const;

const NOTIFICATION_KINDS = { passenger: ['boarding', 'status', 'offer'], captain: ['status', 'offer'] } as const;

export function Settings({ notifications }: { notifications: NotificationSettings }): ReactElement {
  const t = useTexts();
  const { role } = useTheme();
  const enqueue = useEnqueue();
  const change = (profile: ProfileChange): void => void enqueue(updateProfile, profile).catch(showFailure);
  const [isBlocked, setBlocked] = useState(false);

  function switchNotifications(kind: keyof NotificationSettings, isOn: boolean): void {
    change({ notifications: { [kind]: isOn } });
    if (isOn) systemNotifications.askPermission().then((isAllowed) => setBlocked(!isAllowed), showFailure);
  }

  return (
    <>
      <Section title={t('theme')}>
        <Segmented
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={themeSetting.useValue()}
          onChange={(theme) => {
            themeSetting.set(theme);
            change({ theme });
          }}
        />
      </Section>
      <Section title={t('language')}>
        <Segmented
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={(language) => {
            languageSetting.set(language);
            change({ language });
          }}
        />
      </Section>
      <Section title={t('notifications')}>
        <ListGroup>
          {NOTIFICATION_KINDS[role].map((kind) => (
            <SwitchRow
              key={kind}
              title={t(kind)}
              subtitle={t(`${kind}Hint`)}
              value={notifications[kind]}
              onChange={(isOn) => switchNotifications(kind, isOn)}
            />
          ))}
        </ListGroup>
        {role === 'passenger' && notifications.boarding && <PunctualityBanner />}
        {isBlocked && (
          <Banner
            tone="warn"
            title={t('blocked')}
            message={t('blockedMessage')}
            action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
          />
        )}
      </Section>
    </>
  );
}
