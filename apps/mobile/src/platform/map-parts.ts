import type { Point } from '@river-ferry/domain/geo';
import type { ReactElement, ReactNode } from 'react';

export type Bounds = [west: number, south: number, east: number, north: number];

export interface Frame {
  bounds: Bounds;
  padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapCanvasProps {
  styleUrl: string;
  label: string;
  /** The camera moves whenever this is a new object. Null leaves it where the user put it. */
  frame: Frame | null;
  /** How much of the bottom edge is covered. The attribution stays above it. */
  coveredBottom: number;
  onPress?: (point: Point) => void;
  onMoved: (bounds: Bounds, isByUser: boolean) => void;
  /** A stalled map never calls it. */
  onOutcome: (outcome: 'shown' | 'failed') => void;
  children: ReactNode;
}

export interface MapMarkerProps {
  point: Point;
  anchor: 'center' | 'bottom' | 'top';
  children: ReactElement;
}

export interface MapLineProps {
  id: string;
  points: readonly Point[];
  colour: string;
  dashed?: boolean;
}

export const CAMERA_MOVE_MS = 600;

export function lngLatOf({ lon, lat }: Point): [number, number] {
  return [lon, lat];
}

export function lineString(points: readonly Point[]): { type: 'LineString'; coordinates: number[][] } {
  return { type: 'LineString', coordinates: points.map(lngLatOf) };
}

interface LineLook {
  type: 'line';
  layout: { 'line-cap': 'round'; 'line-join': 'round' };
  paint: { 'line-color': string; 'line-width': number; 'line-dasharray'?: number[] };
}

export function lineLook(colour: string, dashed?: boolean): LineLook {
  return {
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': 4, ...(dashed && { 'line-dasharray': [0.1, 2] }) },
  };
}
