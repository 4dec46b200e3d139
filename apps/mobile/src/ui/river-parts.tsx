import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme.tsx';

/** Each part stands on its `y` (the waterline or the ground) and is centred on its `x`. */
interface Placement {
  x: number;
  y: number;
  scale?: number;
}

const placed = ({ x, y, scale = 1 }: Placement): string => `translate(${x} ${y}) scale(${scale})`;

function Windows({ from, y, count }: { from: number; y: number; count: number }): ReactElement {
  const panes = Array.from({ length: count }, (_, index) => `M${from + index * 9} ${y}h6v4.5h-6z`);
  return <Path d={panes.join('')} fill={useTheme().scenery.window} />;
}

export function Ferry(placement: Placement): ReactElement {
  const { scenery, colors } = useTheme();
  return (
    <G transform={placed(placement)}>
      <Path d="M-14 -33l-2 -10h10l3 10z" fill={colors.accent} />
      <Path d="M14 -33v-12" stroke={scenery.hull} strokeWidth={1.5} strokeLinecap="round" />
      <Path d="M-34 -22v-9q0 -2 2 -2h54l9 11z" fill={scenery.hull} />
      <Path d="M-50 -10v-10q0 -2 2 -2h84l11 12z" fill={scenery.hull} />
      <Path d="M-38 -22.6h72v1.2h-72z" fill={scenery.farBank} />
      <Windows from={-29} y={-30} count={6} />
      <Windows from={-44} y={-18.5} count={9} />
      <Path d="M-58 -11h106l18 -3l-14 14h-106z" fill={scenery.hull} />
      <Path d="M-55.5 -4h111.5l-4 4h-106z" fill={scenery.trim} />
      <Path d="M-92 2h34M-50 3h64M26 2h36" stroke={scenery.ripple} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

export function Launch(placement: Placement): ReactElement {
  const { scenery, colors } = useTheme();
  return (
    <G transform={placed(placement)}>
      <Path d="M-10 -8l3 -9h12l9 8z" fill={scenery.hull} />
      <Path d="M-5 -10l1.5 -4.5h7.5l5 4.5z" fill={scenery.window} />
      <Path d="M-22 -8l48 -3l-10 11h-36z" fill={colors.accent} />
      <Path d="M-46 1.5h22M-16 2h34" stroke={scenery.ripple} strokeWidth={1.5} strokeLinecap="round" />
    </G>
  );
}

/** A riverside town's skyline: a wall, a bell tower and a dome. */
export function Town(placement: Placement): ReactElement {
  const { scenery, colors } = useTheme();
  return (
    <G transform={placed(placement)}>
      <Path
        d="M-34 4v-15l5 -8l5 8v4h8v-17h3v-7l4 -13l4 13v7h3v17h5v-10h6v-6h9v6h6v10h6v-4l5 -8l5 8v15z"
        fill={scenery.walls}
      />
      <Path d="M9 -23c-5 -6 2 -8 4.5 -14c2.5 6 9.5 8 4.5 14z" fill={colors.accent} />
      <Path d="M-10.5 -14v-5a1.5 1.5 0 0 1 3 0v5zM12 -8v-4a1.5 1.5 0 0 1 3 0v4z" fill={scenery.window} />
    </G>
  );
}

export function Firs(placement: Placement): ReactElement {
  return (
    <Path
      transform={placed(placement)}
      d="M-20 3l6 -19l6 19zM-10 3l8 -27l8 27zM4 3l6 -20l6 20zM14 3l4 -13l4 13z"
      fill={useTheme().scenery.trees}
    />
  );
}

export function Cloud(placement: Placement): ReactElement {
  return (
    <G transform={placed(placement)} fill={useTheme().scenery.cloud}>
      <Rect x={-22} y={-8} width={44} height={8} rx={4} />
      <Circle cx={-5} cy={-8} r={7} />
      <Circle cx={6} cy={-7} r={5} />
    </G>
  );
}

export function Ripples({ at }: { at: readonly (readonly [x: number, y: number])[] }): ReactElement {
  return (
    <Path
      d={at.map(([x, y]) => `M${x} ${y}q4 -3 8 0t8 0t8 0`).join('')}
      fill="none"
      stroke={useTheme().scenery.ripple}
      strokeWidth={1.3}
      strokeLinecap="round"
      opacity={0.7}
    />
  );
}
