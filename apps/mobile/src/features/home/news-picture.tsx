import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/index.ts';
import { Cloud, Ferry, Firs, Launch, Ripples, Town } from '../../ui/river-parts.tsx';

function Bridge(): ReactElement {
  const { scenery } = useTheme();
  const arches = [-206, -126, -46, 34, 114].map((x) => `M${x + 14} 74q0 -28 32 -28t32 28z`).join('');
  return <Path d={`M-210 38H210V74H-210z${arches}`} fill={scenery.walls} fillRule="evenodd" />;
}

const MOTIFS: (() => ReactElement)[] = [
  () => <Ferry x={-2} y={90} scale={0.85} />,
  () => (
    <>
      <Town x={0} y={68} scale={1.1} />
      <Firs x={-48} y={70} />
      <Firs x={52} y={70} scale={0.7} />
    </>
  ),
  () => (
    <>
      <Bridge />
      <Launch x={4} y={96} scale={1.3} />
    </>
  ),
  () => (
    <>
      <Firs x={-28} y={70} scale={1.5} />
      <Firs x={90} y={70} />
      <Launch x={14} y={94} scale={1.1} />
    </>
  ),
];

const RIPPLES = [
  [-150, 92],
  [-46, 106],
  [22, 111],
  [110, 98],
] as const;

/** A river view for a news item with no picture. It fills its parent; `variant` picks one of a few. */
export function NewsPicture({ variant }: { variant: number }): ReactElement {
  const { scenery } = useTheme();
  const isEven = variant % 2 === 0;
  return (
    <Svg width="100%" height="100%" viewBox="-200 0 400 120" preserveAspectRatio="xMidYMid slice">
      <Rect x={-200} width={400} height={120} fill={isEven ? scenery.skyLow : scenery.skyTop} />
      <Circle cx={isEven ? -22 : 30} cy={isEven ? 30 : 20} r={isEven ? 15 : 8} fill={scenery.sun} />
      <Cloud x={isEven ? 24 : -30} y={22} scale={0.7} />
      <Path d="M-200 62q50 -22 100 -4t100 0t100 0t100 0V80H-200z" fill={scenery.farBank} />
      <Rect x={-200} y={72} width={400} height={48} fill={scenery.water} />
      <Ripples at={RIPPLES} />
      {MOTIFS[variant % MOTIFS.length]?.()}
    </Svg>
  );
}
