import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const VIEW_WIDTH = 170;
const VIEW_HEIGHT = 92;

const loads = {
  empty: null,
  small: (
    <G>
      <Rect x={26} y={34} width={26} height={20} rx={2} fill="#D9A566" />
      <Rect x={36} y={34} width={6} height={9} fill="#F3D3A2" />
    </G>
  ),
  medium: (
    <G>
      <Rect x={20} y={22} width={42} height={32} rx={3} fill="#B9835A" />
      <Path d="M23 32h36M23 42h36" stroke="#8A5C3A" strokeWidth={2} />
      <Circle cx={41} cy={27} r={1.6} fill="#F3D3A2" />
      <Circle cx={41} cy={37} r={1.6} fill="#F3D3A2" />
    </G>
  ),
  large: (
    <G>
      <Rect x={16} y={22} width={58} height={26} rx={6} fill="#3E7CB1" />
      <Path d="M45 24v16" stroke="#2F618C" strokeWidth={2} />
      <Rect x={14} y={38} width={62} height={14} rx={3} fill="#60A5FA" />
      <Rect x={9} y={32} width={11} height={20} rx={5} fill="#7DB8FB" />
      <Rect x={70} y={32} width={11} height={20} rx={5} fill="#7DB8FB" />
    </G>
  ),
  extra_large: (
    <G>
      <Rect x={54} y={4} width={26} height={50} rx={3} fill="#C9D1DC" />
      <Path d="M54 21h26" stroke="#8E99A8" strokeWidth={2} />
      <Path d="M59 11v6M59 26v10" stroke="#667182" strokeWidth={2} strokeLinecap="round" />
      <Rect x={12} y={20} width={39} height={26} rx={6} fill="#3E7CB1" />
      <Rect x={8} y={33} width={44} height={19} rx={5} fill="#60A5FA" />
    </G>
  ),
} satisfies Record<string, ReactElement | null>;

export type TruckLoad = keyof typeof loads;

type TruckIllustrationProps = { load?: TruckLoad; width?: number };

/** The truck, empty or with a size tier's typical load. Its colors are the same in both themes. */
export function TruckIllustration({ load = 'empty', width = 140 }: TruckIllustrationProps) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      {loads[load]}
      <Path
        d="M6 49h78V28a4 4 0 0 1 4-4h26a8 8 0 0 1 6.5 3.3L134 46l23 4a8 8 0 0 1 7 8v12a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z"
        fill="#FF6B00"
      />
      <Path d="M6 66h158v4a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z" fill="#CC5500" />
      <Path d="M91 30h22a3 3 0 0 1 2.4 1.2L126 46H91z" fill="#16202E" />
      <Path d="M84 49v17M93 53h7" stroke="#CC5500" strokeWidth={2} strokeLinecap="round" />
      <Rect x={157} y={54} width={7} height={5} rx={2} fill="#FFE3A3" />
      <Rect x={6} y={52} width={4} height={8} fill="#B91C1C" />
      <G fill="#10151D" stroke="#3A4252">
        <Circle cx={40} cy={74} r={14} />
        <Circle cx={133} cy={74} r={14} />
      </G>
      <G fill="#AEB7C4">
        <Circle cx={40} cy={74} r={6} />
        <Circle cx={133} cy={74} r={6} />
      </G>
    </Svg>
  );
}
