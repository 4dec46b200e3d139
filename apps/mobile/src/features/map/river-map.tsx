import type { Point } from '@river-ferry/domain/geo';
import Focus from 'lucide-react-native/icons/focus';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { piersResource, useResource } from '../../data/index.ts';
import { useFormat } from '../../i18n/index.ts';
import { MapCanvas, MapLine } from '../../platform/map.tsx';
import type { Bounds, Frame } from '../../platform/map-parts.ts';
import { Column, IconButton, makeStyles, space, useTheme } from '../../ui/index.ts';
import { CoordinatesCard } from './coordinates-card.tsx';
import { boundsOf, placesToName } from './geometry.ts';
import { BoatMarker, type MapPin, PierName, PinMarker } from './markers.tsx';
import { useTexts } from './texts.ts';
import type { MapBoat } from './use-glide.ts';
import { useMapStyle } from './use-map-style.ts';

export interface RiverMapProps {
  /** Joined in their order by a dotted line, unless the boat's own line is drawn. */
  pins?: readonly MapPin[];
  boat?: MapBoat | null;
  /** A straight line is drawn from the boat to here. */
  boatTarget?: Point | null;
  /** What the camera keeps in view until the user moves it. By default, the pins and the boat. */
  fit?: readonly Point[];
  /** A change takes the camera back from the user. */
  fitKey?: string | number;
  /** The camera goes no closer than a view this wide. */
  leastKm?: number;
  onPress?: (point: Point) => void;
  /** Floating buttons at the bottom right. */
  controls?: ReactNode;
  /** What lies over the map's edges. */
  covered?: { top: number; bottom: number };
}

/** Room for a pin's flag, which stands above its point. */
const MARGIN = { top: 64, side: 80, bottom: 40 };

function frameOf(bounds: Bounds, { width, height }: LayoutRectangle, top: number, bottom: number): Frame {
  const side = Math.min(MARGIN.side, width / 4);
  const wanted = { top: top + MARGIN.top, bottom: bottom + MARGIN.bottom };
  // The camera refuses to move if the padding leaves it no room.
  const scale = Math.min(1, (height * 0.94) / (wanted.top + wanted.bottom));
  return { bounds, padding: { top: wanted.top * scale, bottom: wanted.bottom * scale, left: side, right: side } };
}

/** Fills its parent. Where the map can't be drawn, it says in words where things are. */
export function RiverMap(props: RiverMapProps): ReactElement {
  const { pins = [], boat, boatTarget, fitKey = '', leastKm = 1.5, onPress, controls } = props;
  const { top, bottom } = props.covered ?? { top: 0, bottom: 0 };
  const t = useTexts();
  const styles = useStyles();
  const format = useFormat();
  const { colors } = useTheme();
  const style = useMapStyle();
  const piers = useResource(piersResource).data;
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  const [view, setView] = useState<Bounds | null>(null);
  const [takenAt, setTakenAt] = useState<string | null>(null);
  const [wordsHeight, setWordsHeight] = useState(0);

  const hiddenTop = top + (style.hasFailed ? wordsHeight : 0);
  const camera = `${fitKey} ${style.attempt}`;
  const isTaken = takenAt === camera;
  const points = pins.map(({ point }) => point);
  const wanted = props.fit ?? (boat ? [...points, boat] : points);
  const [west, south, east, north] = boundsOf(wanted.length > 0 ? wanted : piers, leastKm);
  const frame = useMemo(
    () =>
      box && box.height > 0 && !isTaken && Number.isFinite(west)
        ? frameOf([west, south, east, north], box, hiddenTop, bottom)
        : null,
    [box, isTaken, west, south, east, north, hiddenTop, bottom],
  );

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      {style.url !== null && box && (
        <MapCanvas
          key={style.attempt}
          styleUrl={style.url}
          label={t('map')}
          frame={frame}
          coveredBottom={bottom}
          onPress={onPress}
          onOutcome={style.report}
          onMoved={(bounds, isByUser) => {
            setView(bounds);
            if (isByUser) setTakenAt(camera);
          }}
        >
          {points.length > 1 && !(boat && boatTarget) && (
            <MapLine id="route" points={points} colour={colors.quiet} dashed />
          )}
          {view &&
            placesToName(piers, points, view).map((pier) => (
              <PierName key={pier.id} point={pier} name={format.name(pier)} />
            ))}
          {pins.map((pin, place) => (
            <PinMarker key={place} {...pin} />
          ))}
          {boat && <BoatMarker boat={boat} target={boatTarget} />}
        </MapCanvas>
      )}
      <Column gap="sm" style={[styles.controls, { bottom: bottom + space.md }]}>
        {isTaken && wanted.length > 0 && (
          <IconButton label={t('recentre')} icon={Focus} variant="floating" onPress={() => setTakenAt(null)} />
        )}
        {controls}
      </Column>
      {style.hasFailed && (
        <View
          style={[styles.words, { top: top + space.sm }]}
          onLayout={({ nativeEvent }) => setWordsHeight(nativeEvent.layout.height)}
        >
          <CoordinatesCard pins={pins} boat={boat} onReload={style.reload} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.sunken },
  controls: { position: 'absolute', right: space.md },
  words: { position: 'absolute', left: space.md, right: space.md, maxWidth: 420 },
}));
