import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR_GROWTH,
  Column,
  Entry,
  goBack,
  IconButton,
  makeStyles,
  radius,
  Screen,
  size,
  space,
  Text,
  useAnnouncement,
  useIsTextLarge,
} from '../../ui/index.ts';
import { RiverMap, type RiverMapProps } from './river-map.tsx';
import { useTexts } from './texts.ts';

interface MapScreenProps {
  map: Omit<RiverMapProps, 'covered'>;
  title: string;
  subtitle?: string;
  /** A badge or a button at the end of the title's line. */
  trailing?: ReactNode;
  /** The main action, under the scrolling content. */
  footer?: ReactNode;
  /** Keeps the sheet at its full height, so that rows which arrive move none that are there. */
  tall?: boolean;
  children?: ReactNode;
}

/** A map that fills the screen, under a sheet as high as its content needs. */
export function MapScreen({ map, title, subtitle, trailing, footer, tall, children }: MapScreenProps): ReactElement {
  const t = useTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(0);
  const top = insets.top + space.md;
  const share = useIsTextLarge() ? '76%' : '64%';
  useAnnouncement(title);
  return (
    <Screen scroll={false}>
      <IconButton
        label={t('back')}
        icon={ArrowLeft}
        variant="floating"
        onPress={goBack}
        style={[styles.back, { top }]}
      />
      <View
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setSheetHeight(nativeEvent.layout.height)}
        style={[
          styles.sheet,
          { maxHeight: share },
          tall && { height: share },
          { paddingBottom: Math.max(insets.bottom, space.md) },
        ]}
      >
        <Entry gap="sm" aside={trailing} style={styles.header}>
          <View aria-live="polite">
            <Text variant="heading" level={1} maxFontSizeMultiplier={BAR_GROWTH}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="quiet" maxFontSizeMultiplier={BAR_GROWTH}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </Entry>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
      <RiverMap {...map} covered={{ top: top + size.touch, bottom: sheetHeight }} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  back: { position: 'absolute', left: space.md, zIndex: 1 },
  sheet: {
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,

    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: `0 -4px 24px ${colors.shadow}, 0 0 0 1px ${colors.line}`,
  },

  header: { padding: space.lg, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs },
}));
