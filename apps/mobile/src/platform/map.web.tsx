import type { GeoJSONSource, Map as GlMap, Marker } from 'maplibre-gl';
import {
  createContext,
  type ReactElement,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import {
  CAMERA_MOVE_MS,
  lineLook,
  lineString,
  lngLatOf,
  type MapCanvasProps,
  type MapLineProps,
  type MapMarkerProps,
} from './map-parts.ts';

type Library = typeof import('maplibre-gl');

interface Drawn {
  library: Library;
  map: GlMap;
}

const DrawnContext = createContext<Drawn | null>(null);
const FILL = { position: 'absolute', inset: 0 } as const;

/** `load` comes also when every tile has failed, so by then each source that was asked for one must have given one. */
function watchOutcome(map: GlMap, report: MapCanvasProps['onOutcome']): void {
  const hasDelivered = new Map<string, boolean>();
  let [hasStyle, hasLoaded] = [false, false];
  const awaitTile = (sourceId: string): void => void hasDelivered.set(sourceId, hasDelivered.get(sourceId) ?? false);
  const judge = (): void => report([...hasDelivered.values()].every(Boolean) ? 'shown' : 'failed');
  map.once('style.load', () => {
    hasStyle = true;
  });
  map.once('load', () => {
    hasLoaded = true;
    judge();
  });
  map.on('sourcedataloading', ({ sourceId, tile, source }) => {
    if (tile && !hasLoaded && source.type !== 'geojson') awaitTile(sourceId);
  });
  map.on('sourcedata', ({ sourceId, tile, source }) => {
    if (tile?.state !== 'loaded' || hasDelivered.get(sourceId)) return;
    // A vector tile that answers 404 counts as loaded, with nothing in it.
    if (source.type === 'vector' && !tile.latestRawTileData) return;
    hasDelivered.set(sourceId, true);
    if (hasLoaded) judge();
  });
  map.on('error', (event) => {
    if (!hasStyle) report('failed');
    else if ('sourceId' in event) awaitTile(String(event.sourceId));
  });
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { styleUrl, label, frame, coveredBottom, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<Drawn | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let map: GlMap | undefined;
    let isGone = false;
    function draw(library: Library): void {
      if (isGone || !container.current) return;
      library.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
      // It throws where there is no WebGL.
      const created = new library.Map({
        container: container.current,
        style: styleUrl,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        locale: { 'Map.Title': label },
      });
      map = created;
      created.touchZoomRotate.disableRotation();
      created.keyboard.disableRotation();
      created.addControl(new library.AttributionControl({ compact: false }), 'bottom-left');
      created.on('click', ({ lngLat }) => latest().onPress?.({ lon: lngLat.wrap().lng, lat: lngLat.lat }));
      created.on('moveend', ({ originalEvent }) => {
        const seen = created.getBounds();
        latest().onMoved([seen.getWest(), seen.getSouth(), seen.getEast(), seen.getNorth()], Boolean(originalEvent));
      });
      const first = latest().frame;
      if (first) created.fitBounds(first.bounds, { padding: first.padding, animate: false });
      watchOutcome(created, (outcome) => latest().onOutcome(outcome));
      created.once('style.load', () => setDrawn({ library, map: created }));
    }
    import('maplibre-gl').then(draw).catch(() => isGone || latest().onOutcome('failed'));
    return () => {
      isGone = true;
      setDrawn(null);
      map?.remove();
    };
  }, [styleUrl, label]);

  useEffect(() => {
    if (frame) drawn?.map.fitBounds(frame.bounds, { padding: frame.padding, duration: CAMERA_MOVE_MS, linear: true });
  }, [drawn, frame]);

  useEffect(() => {
    const corner = drawn?.map.getContainer().querySelector<HTMLElement>('.maplibregl-ctrl-bottom-left');
    corner?.style.setProperty('bottom', `${coveredBottom}px`);
  }, [drawn, coveredBottom]);

  return (
    <div ref={container} style={FILL}>
      <link rel="stylesheet" href="/vendor/maplibre-gl.css" />
      <DrawnContext value={drawn}>{children}</DrawnContext>
    </div>
  );
}

export function MapMarker({ point, anchor, children }: MapMarkerProps): ReactElement {
  const drawn = useContext(DrawnContext);
  const [element] = useState(() => document.createElement('div'));
  const marker = useRef<Marker>(undefined);
  const place = useEffectEvent(() => lngLatOf(point));
  useLayoutEffect(() => {
    if (!drawn) return;
    const added = new drawn.library.Marker({ element, anchor, subpixelPositioning: true });
    marker.current = added.setLngLat(place()).addTo(drawn.map);
    // The library makes a button of every marker. These are pictures, and a tap on one is a tap on the map.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    element.style.pointerEvents = 'none';
    return () => void added.remove();
  }, [drawn, element, anchor]);
  useLayoutEffect(() => void marker.current?.setLngLat([point.lon, point.lat]), [point.lon, point.lat]);
  return createPortal(children, element);
}

export function MapLine({ id, points, colour, dashed }: MapLineProps): ReactElement | null {
  const map = useContext(DrawnContext)?.map;
  const latestLine = useEffectEvent(() => lineString(points));
  useEffect(() => {
    map?.addSource(id, { type: 'geojson', data: latestLine() });
    map?.addLayer({ id, source: id, ...lineLook(colour, dashed) });
    return () => {
      // A map that was removed has no style left to take it from.
      if (map?.getStyle()) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, colour, dashed]);
  // Setting data redraws the whole map, so it waits until the line has really moved.
  const line = JSON.stringify(lineString(points));
  useEffect(() => void map?.getSource<GeoJSONSource>(id)?.setData(JSON.parse(line)), [map, id, line]);
  return null;
}
