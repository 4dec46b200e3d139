import { type Href, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useTexts } from './texts.ts';
import { makeStyles } from './theme.tsx';
import { BAR_GROWTH, size, space } from './tokens.ts';

/** Goes back, or to `fallback` when the screen was opened by a link and nothing is behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

const column: ViewStyle = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

/** `refreshing` and `onRefresh` for a list. The spinner shows for the user's own pull, never a background refresh. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      refresh?.().then(stop, stop);
    },
  };
}

export interface ScreenProps {
  /** Left out, there is no header and the content starts under the status bar: for a map, a camera or a drawing. */
  title?: string;
  subtitle?: string;
  /** `false` on a tab's own screen, which gets a large title; a function replaces going back. */
  back?: false | (() => void);
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** A drawing from edge to edge, which scrolls with the content under it. */
  hero?: ReactNode;
  /** The main action. It stays under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** `false` gives the children the whole area, unpadded, for a list or a map. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

function Header({ title, subtitle, back, actions }: ScreenProps): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.header, back === false && styles.largeHeader]}>
      {back !== false && <IconButton label={t('back')} icon={ArrowLeft} onPress={back ?? goBack} />}
      <Column gap="none" grow>
        <Text
          maxFontSizeMultiplier={BAR_GROWTH}
          variant={back === false ? 'title' : 'heading'}
          level={1}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text maxFontSizeMultiplier={BAR_GROWTH} variant="small" color="quiet" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

/** The frame of every screen. The app's root adds the offline and demo banners above it and makes room for the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, hero, footer, scroll = true, onRefresh, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const hasHeader = title !== undefined;
  const bottom = footer ? 0 : insets.bottom;
  return (
    <View role="main" style={[styles.screen, hasHeader && { paddingTop: insets.top }]}>
      {hasHeader && <Header {...props} />}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
          contentContainerStyle={styles.scrolled}
        >
          {hero}
          <View style={[styles.content, { paddingBottom: space.xl + bottom }]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fill, hasHeader && [column, { paddingBottom: bottom }]]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footerBar, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  scrolled: { flexGrow: 1 },
  fill: { flex: 1 },
  header: { ...column, minHeight: 56, paddingVertical: space.xs, paddingLeft: space.xs, paddingRight: space.sm },
  largeHeader: { minHeight: 68, paddingTop: space.md, paddingLeft: space.lg },
  content: { ...column, flexGrow: 1, gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
  footerBar: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footer: { ...column, paddingHorizontal: space.lg },
}));
