import { POSITION_INTERVAL } from '@river-ferry/domain/captain';
import { bearing, distanceKm, type Point, pointBetween } from '@river-ferry/domain/geo';
import { useEffect, useRef, useState } from 'react';
import { turnTowards } from './geometry.ts';

export type MapBoat = Point & { heading?: number | null };
type Pose = Point & { heading: number };

const FRAME_MS = 40;
/** The bow comes round in the first quarter of a glide. */
const TURN_SPEED = 4;
/** A shorter move is the noise of a moored boat's receiver, and says nothing of its heading. */
const LEAST_MOVE_KM = 0.005;

/** Where to draw a boat: it sails to each new position in the time that the position took to come. */
export function useGlide({ lat, lon, heading }: MapBoat, target?: Point | null): Pose {
  const [pose, setPose] = useState<Pose>({
    lat,
    lon,
    heading: heading ?? (target ? bearing({ lat, lon }, target) : 0),
  });
  const drawn = useRef(pose);
  const lastReportAt = useRef(0);
  useEffect(() => {
    const [from, to, startedAt] = [drawn.current, { lat, lon }, performance.now()];
    const duration = Math.max(FRAME_MS, Math.min(POSITION_INTERVAL, startedAt - lastReportAt.current));
    lastReportAt.current = startedAt;
    const distance = distanceKm(from, to);
    const course = heading ?? (distance < LEAST_MOVE_KM ? from.heading : bearing(from, to));
    if (distance === 0 && course === from.heading) return;
    const timer = setInterval(() => {
      const share = Math.min(1, (performance.now() - startedAt) / duration);
      const turned = turnTowards(from.heading, course, Math.min(1, share * TURN_SPEED));
      drawn.current = { ...pointBetween(from, to, share), heading: turned };
      setPose(drawn.current);
      if (share === 1) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [lat, lon, heading]);
  return pose;
}
