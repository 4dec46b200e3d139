import 'maplibre-gl/dist/maplibre-gl.css';
import { Alert, Box, useTheme } from '@mui/material';
import type { Coordinates } from '@river-ferry/contract/fields';
import type { Pier } from '@river-ferry/contract/piers';
import { getReady, themedStyleUrl } from '@river-ferry/contract/service';
import { Map as GlMap, LngLatBounds, Marker, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormat, useRead } from '../../kit/index.ts';
import { useTexts } from './texts.ts';

setWorkerUrl(workerUrl);

const VOLGA: [number, number] = [47, 55.8];
const CLOSE_ZOOM = 13;

export interface MapProps {
  piers: readonly Pier[];
  /** The pier that is being placed. */
  point?: Coordinates | null;
  height: number;
  onPier?(pier: Pier): void;
  onPoint?(point: Coordinates): void;
}

export default function DrawnMap({ piers, point, height, onPier, onPoint }: MapProps): ReactNode {
  const [t, format, { palette }] = [useTexts(), useFormat(), useTheme()];
  const box = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const styleUrl = useRead(getReady).data?.mapStyleUrl;
  const pressPier = useEffectEvent((pier: Pier) => onPier?.(pier));
  const pressPoint = useEffectEvent(({ lat, lng }: { lat: number; lng: number }) => onPoint?.({ lat, lon: lng }));
  const { lat, lon } = point ?? {};
  const isPlacing = onPoint !== undefined;

  const firstView = useEffectEvent((drawn: GlMap) => {
    const shown = point ? [point] : piers;
    const bounds = shown.reduce((all, each) => all.extend([each.lon, each.lat]), new LngLatBounds());
    if (shown.length > 0) drawn.fitBounds(bounds, { padding: 48, maxZoom: CLOSE_ZOOM, animate: false });
  });

  useEffect(() => {
    if (!box.current || !styleUrl) return;
    const style = new URL(themedStyleUrl(styleUrl, palette.mode), window.location.href);
    try {
      const drawn = new GlMap({
        container: box.current,
        style: style.href,
        center: VOLGA,
        zoom: 4,
        dragRotate: false,
        locale: { 'Map.Title': t('map') },
      });
      drawn.on('click', ({ lngLat }) => pressPoint(lngLat.wrap()));
      firstView(drawn);
      setMap(drawn);
      return () => {
        setMap(null);
        drawn.remove();
      };
    } catch {
      // There is no WebGL.
      setHasFailed(true);
      return undefined;
    }
  }, [styleUrl, palette.mode, t]);

  useEffect(() => {
    if (!map) return;
    const markers = piers.map((pier) => {
      // The list beside the map is the way for a keyboard and a screen reader.
      const element = Object.assign(document.createElement('div'), {
        className: 'pier',
        title: format.name(pier),
        ariaHidden: 'true',
      });
      element.addEventListener('click', () => pressPier(pier));
      return new Marker({ element }).setLngLat([pier.lon, pier.lat]).addTo(map);
    });
    return () => {
      for (const marker of markers) marker.remove();
    };
  }, [map, piers, format]);

  useEffect(() => {
    if (!map || lat === undefined || lon === undefined) return;
    const marker = new Marker({ color: palette.secondary.main, draggable: true }).setLngLat([lon, lat]).addTo(map);
    marker.on('dragend', () => pressPoint(marker.getLngLat().wrap()));
    if (!map.getBounds().contains([lon, lat])) map.jumpTo({ center: [lon, lat] });
    return () => void marker.remove();
  }, [map, lat, lon, palette.secondary.main]);

  if (hasFailed) return <Alert severity="info">{t('noMap')}</Alert>;
  const dot = {
    width: 18,
    height: 18,
    borderRadius: '50%',
    bgcolor: 'primary.main',
    border: 3,
    borderColor: 'background.paper',
    cursor: 'pointer',
    pointerEvents: isPlacing ? 'none' : 'auto',
  };
  return (
    <Box height={height} flex="none" borderRadius={1} overflow="hidden" bgcolor="divider" sx={{ '& .pier': dot }}>
      <div ref={box} style={{ height }} />
    </Box>
  );
}
