import { coordinatesText, type Point } from '@river-ferry/domain/geo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MapLine, MapMarker } from '../../platform/map.tsx';
import { makeStyles, Row, radius, space, Text, useTheme } from '../../ui/index.ts';
import { useTexts } from './texts.ts';
import { type MapBoat, useGlide } from './use-glide.ts';

export type PinKind = 'pickup' | 'stop' | 'dropoff';

export interface MapPin {
  kind: PinKind;
  point: Point;
  label: string;
}

/** A ring for the pickup and a square for the destination, on the map and in the lists beside it. */
export function PinMark({ kind }: { kind: PinKind }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, styles[kind]]} />;
}

export function PinMarker({ kind, point, label }: MapPin): ReactElement {
  const styles = useStyles();
  return (
    <MapMarker point={point} anchor="bottom">
      <View aria-hidden style={styles.pin}>
        <Row style={styles.flag}>
          <PinMark kind={kind} />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Row>
        <View style={styles.stem} />
        <View style={styles.foot} />
      </View>
    </MapMarker>
  );
}

export function PierName({ point, name }: { point: Point; name: string }): ReactElement {
  const styles = useStyles();
  return (
    <MapMarker point={point} anchor="top">
      <View aria-hidden style={styles.pier}>
        <Text variant="caption" color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </View>
    </MapMarker>
  );
}

/** The boat from above, with its line to where it is going. */
export function BoatMarker({ boat, target }: { boat: MapBoat; target?: Point | null }): ReactElement {
  const t = useTexts();
  const { colors, scenery } = useTheme();
  const pose = useGlide(boat, target);
  return (
    <>
      {target && <MapLine id="course" points={[pose, target]} colour={colors.action} />}
      <MapMarker point={pose} anchor="center">
        <View role="img" aria-label={t('boatAt', { coordinates: coordinatesText(boat) })} accessible>
          <View style={{ transform: [{ rotate: `${pose.heading}deg` }] }}>
            <Svg width={56} height={56} viewBox="0 0 56 56">
              <Circle cx={28} cy={28} r={27} fill={colors.action} opacity={0.16} />
              <Path
                d="M28 7c7 6 10 14 10 23v14a3 3 0 0 1-3 3H21a3 3 0 0 1-3-3V30c0-9 3-17 10-23z"
                fill={scenery.hull}
                stroke={scenery.trim}
                strokeWidth={2}
              />
              <Path d="M22.5 27c1.5-5 9.5-5 11 0v3h-11z" fill={scenery.trim} />
              <Rect x={22.5} y={32.5} width={11} height={10} rx={2} fill={colors.accent} />
            </Svg>
          </View>
        </View>
      </MapMarker>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 14, height: 14, borderWidth: 4, borderRadius: radius.round },
  pickup: { borderColor: colors.action },
  stop: { borderColor: colors.outline },
  dropoff: { borderColor: colors.accent, backgroundColor: colors.accent, borderRadius: 3 },
  pin: { alignItems: 'center' },
  flag: {
    maxWidth: 168,
    paddingVertical: 6,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}, 0 0 0 1px ${colors.line}`,
  },
  stem: { width: 2, height: 22, backgroundColor: colors.text },
  foot: { width: 8, height: 4, borderRadius: radius.round, backgroundColor: colors.text },
  pier: { marginTop: space.sm, paddingHorizontal: 6, borderRadius: radius.small, backgroundColor: colors.card },
}));
