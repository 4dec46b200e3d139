import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Marker,
  Map as NativeMap,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  CAMERA_MOVE_MS,
  lineLook,
  lineString,
  lngLatOf,
  type MapCanvasProps,
  type MapLineProps,
  type MapMarkerProps,
} from './map-parts.ts';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { styleUrl, label, frame, coveredBottom, onPress, onMoved, onOutcome, children } = props;
  const camera = useRef<CameraRef>(null);
  const [firstFrame] = useState(frame);
  const [hasStyle, setHasStyle] = useState(false);
  useEffect(() => {
    if (hasStyle && frame) {
      camera.current?.fitBounds(frame.bounds, { padding: frame.padding, duration: CAMERA_MOVE_MS, easing: 'ease' });
    }
  }, [hasStyle, frame]);
  return (
    <NativeMap
      aria-label={label}
      style={StyleSheet.absoluteFill}
      mapStyle={styleUrl}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attributionPosition={{ bottom: coveredBottom + 8, left: 8 }}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lon: lngLat[0], lat: lngLat[1] })}
      onRegionDidChange={({ nativeEvent }) => onMoved(nativeEvent.bounds, nativeEvent.userInteraction)}
      onDidFinishLoadingStyle={() => setHasStyle(true)}
      onDidFinishRenderingMapFully={() => onOutcome('shown')}
      onDidFailLoadingMap={() => onOutcome('failed')}
    >
      <Camera ref={camera} initialViewState={firstFrame ?? undefined} />
      {children}
    </NativeMap>
  );
}

export function MapMarker({ point, anchor, children }: MapMarkerProps): ReactElement {
  return (
    <Marker lngLat={lngLatOf(point)} anchor={anchor} pointerEvents="none">
      {children}
    </Marker>
  );
}

export function MapLine({ id, points, colour, dashed }: MapLineProps): ReactElement | null {
  return (
    <GeoJSONSource id={id} data={lineString(points)}>
      <Layer id={id} {...lineLook(colour, dashed)} />
    </GeoJSONSource>
  );
}
