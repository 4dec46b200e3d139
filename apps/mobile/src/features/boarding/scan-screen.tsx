import { currentStop } from '@river-ferry/domain/marks';
import { shownName } from '@river-ferry/domain/names';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAwakeScreen } from '../../platform/screen-light.ts';
import { BAR_GROWTH, Column, fixed, goBack, Row, radius, size, space, Touchable } from '../../ui/index.ts';
import { Camera, useCameraAccess } from './camera.tsx';
import { useDescribe } from './describe.ts';
import { type ListProps, useAboardText, useListStatus, WithPassengerList } from './passenger-list.tsx';
import { SearchSheet } from './search-sheet.tsx';
import { CodeSheet, ReasonSheet, StopSheet } from './sheets.tsx';
import { SolidButton, SolidText } from './solid.tsx';
import { useTexts } from './texts.ts';
import { useGangway } from './use-gangway.ts';
import { VerdictPanel } from './verdict.tsx';

function NoCamera({ onAllow }: { onAllow(): void }): ReactElement {
  const t = useTexts();
  return (
    <Column align="center" style={styles.noCamera}>
      <CameraOff color={fixed.onSolid} size={48} strokeWidth={1.5} />
      <SolidText variant="heading" level={2}>
        {t('noCamera')}
      </SolidText>
      <SolidText>{t('noCameraMessage')}</SolidText>
      <SolidButton label={t('allowCamera')} onPress={onAllow} />
    </Column>
  );
}

function Scanner(props: ListProps): ReactElement {
  const { list } = props;
  const { trip } = list;
  const t = useTexts();
  const insets = useSafeAreaInsets();
  const describe = useDescribe(trip);
  const camera = useCameraAccess();
  const [hasTorch, setTorch] = useState(false);
  const [sheet, setSheet] = useState<'code' | 'search' | 'reason' | 'stop' | null>(null);
  // A crew that has skipped its marks picks the stop by hand, until the next mark.
  const [picked, setPicked] = useState<{ stop: number; insteadOf: number }>();
  const boardingStops = trip.stops.filter(({ dropped }) => !dropped).slice(0, -1);
  const hasStops = trip.kind === 'voyage' && boardingStops.length > 1;
  const marked = hasStops
    ? Math.min(currentStop(trip), boardingStops.at(-1)?.index ?? 0)
    : (boardingStops[0]?.index ?? 0);
  const stop = picked?.insteadOf === marked ? picked.stop : marked;
  const gangway = useGangway(list, trip.kind === 'voyage' ? stop : undefined);
  const aboard = useAboardText(list, stop);
  const status = useListStatus(props);
  useAwakeScreen();

  const { last } = gangway;
  const shown = gangway.isShown ? last : null;
  const verdictColor = shown?.judgement.verdict === 'accepted' ? fixed.goodSolid : fixed.badSolid;
  const close = (): void => setSheet(null);
  const closeAnd =
    <Value,>(act: (value: Value) => void) =>
    (value: Value): void => {
      close();
      act(value);
    };

  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: shown ? verdictColor : fixed.night }, { paddingTop: insets.top }]}
    >
      {insets.top > 0 && <StatusBar style="light" />}
      <Row gap="xs" style={styles.header}>
        <SolidButton iconOnly icon={ArrowLeft} label={t('back')} onPress={() => goBack(`/trip/${trip.id}`)} />
        <Column gap="none" grow>
          <SolidText variant="title" level={1} tabular adjustsFontSizeToFit>
            {aboard}
          </SolidText>
          <SolidText maxFontSizeMultiplier={BAR_GROWTH} variant="small">
            {trip.status === 'cancelled' ? t('cancelled') : status}
          </SolidText>
        </Column>
        {camera.state === 'on' ? (
          <SolidButton
            iconOnly
            filled={hasTorch}
            icon={hasTorch ? FlashlightOff : Flashlight}
            label={t(hasTorch ? 'torchOff' : 'torchOn')}
            onPress={() => setTorch(!hasTorch)}
          />
        ) : (
          <View style={{ width: size.captainControl }} />
        )}
      </Row>

      <View style={[styles.body, { paddingBottom: Math.max(insets.bottom, space.lg) }]}>
        {!shown && hasStops && (
          <Touchable onPress={() => setSheet('stop')} style={styles.line}>
            <SolidText maxFontSizeMultiplier={BAR_GROWTH} variant="strong">
              {t('atStop', { stop: describe.stop(stop) })}
            </SolidText>
            <ChevronDown color={fixed.onSolid} size={20} />
          </Touchable>
        )}
        {camera.state !== 'off' && (
          // Under a verdict the picture shrinks to a corner and goes on reading, so the queue needs no tap.
          <View style={shown ? styles.corner : styles.picture}>
            {camera.state === 'on' && (
              <Camera hasTorch={hasTorch} isPaused={sheet !== null} onCode={gangway.scan} onFail={camera.fail} />
            )}
            {!shown && <View style={styles.sight} />}
          </View>
        )}
        {shown ? (
          <VerdictPanel list={list} outcome={shown} gangway={gangway} onAdmit={() => setSheet('reason')} />
        ) : (
          <>
            {camera.state === 'off' && <NoCamera onAllow={camera.allow} />}
            {last ? (
              <Touchable onPress={() => gangway.show(true)} style={styles.line}>
                <SolidText variant="label" numberOfLines={1} style={styles.link}>
                  {[
                    t('lastScan', { verdict: t(last.judgement.verdict) }),
                    last.judgement.ticket && shownName(last.judgement.ticket),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </SolidText>
              </Touchable>
            ) : (
              <View style={styles.line}>{camera.state !== 'off' && <SolidText>{t('aim')}</SolidText>}</View>
            )}
            <Row align="stretch" style={styles.tools}>
              <SolidButton
                filled
                icon={Keyboard}
                label={t('typeCode')}
                onPress={() => setSheet('code')}
                style={styles.tool}
              />
              <SolidButton
                filled
                icon={Search}
                label={t('find')}
                onPress={() => setSheet('search')}
                style={styles.tool}
              />
            </Row>
          </>
        )}
      </View>

      {sheet === 'code' && <CodeSheet onDone={closeAnd(gangway.scan)} onClose={close} />}
      {sheet === 'reason' && <ReasonSheet onDone={closeAnd(gangway.admit)} onClose={close} />}
      {sheet === 'stop' && (
        <StopSheet
          trip={trip}
          stop={stop}
          onDone={closeAnd((chosen) => setPicked({ stop: chosen, insteadOf: marked }))}
          onClose={close}
        />
      )}
      {sheet === 'search' && (
        <SearchSheet
          list={list}
          gangway={gangway}
          onBoard={closeAnd(({ code }) => gangway.scan(code))}
          onClose={close}
        />
      )}
    </View>
  );
}

export function ScanScreen(): ReactElement {
  return <WithPassengerList screen={Scanner} />;
}

const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { ...column, paddingHorizontal: space.xs, paddingTop: space.sm },
  body: { ...column, flex: 1, paddingTop: space.xs },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.lg,
    marginTop: space.xs,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  corner: {
    position: 'absolute',
    zIndex: 1,
    top: space.md,
    right: space.lg,
    width: 72,
    height: 72,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: fixed.onSolid,
    overflow: 'hidden',
  },
  sight: {
    width: '70%',
    maxHeight: '85%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: fixed.onSolid,
    boxShadow: `0 0 0 1px ${fixed.night}`,
  },
  noCamera: { flex: 1, justifyContent: 'center', padding: space.xl },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.control,
    paddingHorizontal: space.lg,
  },
  link: { textDecorationLine: 'underline' },
  tools: { paddingHorizontal: space.lg },
  tool: { flex: 1 },
});
