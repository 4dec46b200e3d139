import { MINUTE } from '@river-ferry/domain/time';
import { router, usePathname } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type OutboxItem,
  useIsOnline,
  useIsOutdated,
  useNow,
  useOutbox,
  useResource,
  userResource,
  useServiceInfo,
  useSession,
} from '../data/index.ts';
import { useErrorText, useFormat } from '../i18n/index.ts';
import { offerUpdate } from '../platform/update.ts';
import { distinctRefusals } from '../sync/outbox-item.ts';
import { Banner, Column, Icon, makeStyles, Row, showToast, size, space, Text, ToastHost } from '../ui/index.ts';
import { SettledBanner, useSettledCommand } from './settled-banner.tsx';
import { useTexts } from './texts.ts';

/** The part of an action's name before its dot. */
const SUBJECTS = ['profile', 'document', 'order', 'offer', 'message', 'ride', 'sharedRide', 'ticket'] as const;

function OfflineBanner(): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow(MINUTE / 4);
  const { unsentCount } = useSession();
  const { data: user, updatedAt } = useResource(userResource);
  const details = [
    updatedAt !== null && t('updated', { age: format.age(now - updatedAt) }),
    unsentCount > 0 && t('waiting', { count: unsentCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row role="status" aria-live="polite" style={styles.offline}>
      <Icon icon={WifiOff} color="warn" size={size.smallIcon} />
      <Column gap="none" grow>
        <Text variant="caption" color="warn" maxFontSizeMultiplier={1.5}>
          {t(user ? 'offline' : 'offlineSignedOut')}
        </Text>
        {details ? (
          <Text variant="caption" maxFontSizeMultiplier={1.5} style={styles.details}>
            {details}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function RefusedBanner({ item, more }: { item: OutboxItem; more: number }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const errorText = useErrorText();
  const { dismiss } = useOutbox();
  const title = t(`refused_${SUBJECTS.find((subject) => item.action.startsWith(`${subject}.`)) ?? 'other'}`);
  return (
    <Banner
      tone="bad"
      title={more > 0 ? t('moreRefused', { title, count: more }) : title}
      message={errorText(item.error)}
      onDismiss={() => void dismiss(item.clientId)}
      style={styles.banner}
    />
  );
}

/** Says so once the actions that piled up with no connection have all gone through. */
function useAllSentToast(isOnline: boolean, hasRefusals: boolean): void {
  const { unsentCount } = useSession();
  const wasWaiting = useRef(false);
  useEffect(() => {
    if (unsentCount > 0) {
      wasWaiting.current ||= !isOnline;
      return;
    }
    if (wasWaiting.current && isOnline && !hasRefusals) showToast(useTexts.now('allSent'));
    wasWaiting.current = false;
  }, [unsentCount, isOnline, hasRefusals]);
}

/** Lays the banners that concern the whole app above its screens, so that no screen can leave one out. */
export function Banners({ children }: { children: ReactNode }): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isOutdated = useIsOutdated();
  const isDemo = useServiceInfo()?.mode === 'demo';
  const isSigningIn = usePathname() === '/sign-in';
  const isExpired = useSession().status === 'expired' && !isSigningIn;
  const settled = useSettledCommand();
  const [refused, ...moreRefused] = distinctRefusals(useOutbox().items);
  useAllSentToast(isOnline, refused !== undefined);

  const isNumbering = usePathname() === '/profile/number';
  const needsNumber = useSession().user?.hasLostNumber && isOnline && !isExpired && !isSigningIn && !isNumbering;
  const hasBanners = isDemo || needsNumber || !isOnline || isExpired || refused !== undefined || settled !== undefined;
  return (
    <>
      {hasBanners && (
        <View role="banner" style={[styles.banners, { paddingTop: insets.top }]}>
          {isDemo && (
            <Text variant="caption" color="quiet" align="center" maxFontSizeMultiplier={1.3} style={styles.demo}>
              {t('demo')}
            </Text>
          )}
          {!isOnline && !isOutdated && <OfflineBanner />}
          {isOutdated && (
            <Banner
              tone="warn"
              title={t('outdated')}
              message={t('outdatedMessage')}
              action={{ label: t('update'), onPress: () => void offerUpdate() }}
              style={styles.banner}
            />
          )}
          {needsNumber && (
            <Banner
              tone="warn"
              title={t('numberLost')}
              action={{ label: t('giveNumber'), onPress: () => router.push('/profile/number') }}
              style={styles.banner}
            />
          )}
          {isExpired && isOnline && (
            <Banner
              title={t('expired')}
              message={t('expiredMessage')}
              action={{ label: t('signIn'), onPress: () => router.push('/sign-in') }}
              style={styles.banner}
            />
          )}
          {settled && <SettledBanner command={settled} style={styles.banner} />}
          {refused && <RefusedBanner item={refused} more={moreRefused.length} />}
        </View>
      )}
      <SafeAreaInsetsContext value={hasBanners ? { ...insets, top: 0 } : insets}>
        <View style={styles.screens}>
          {children}
          <ToastHost />
        </View>
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banners: { backgroundColor: colors.sunken },
  demo: { paddingVertical: 2, paddingHorizontal: space.sm },
  banner: { borderRadius: 0, paddingVertical: space.sm, paddingHorizontal: space.lg },
  // Slimmer than the others: it may stay for a whole voyage.
  offline: { paddingVertical: 6, paddingHorizontal: space.lg, backgroundColor: colors.warnSoft },
  details: { fontWeight: '400' },
  screens: { flex: 1, overflow: 'hidden' },
}));
