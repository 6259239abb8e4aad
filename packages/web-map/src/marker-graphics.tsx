import type { ColorTokens } from '@longbed/shared';
import type { ReactNode } from 'react';

type GraphicProps = { colors: ColorTokens };

/** An SVG whose origin is its center. */
function Graphic({ size, children }: { size: number; children: ReactNode }) {
  return (
    <svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`} display="block">
      {children}
    </svg>
  );
}

function PickupGraphic({ colors }: GraphicProps) {
  return (
    <Graphic size={26}>
      <circle r={11} fill={colors.pickup} stroke={colors.sheet} strokeWidth={3} />
      <circle r={3.5} fill={colors.sheet} />
    </Graphic>
  );
}

function DropoffGraphic({ colors }: GraphicProps) {
  return (
    <Graphic size={26}>
      <rect x={-10} y={-10} width={20} height={20} rx={5} fill={colors.dropoff} stroke={colors.sheet} strokeWidth={3} />
      <rect x={-3} y={-3} width={6} height={6} fill={colors.sheet} />
    </Graphic>
  );
}

function UserGraphic({ colors }: GraphicProps) {
  return (
    <Graphic size={60}>
      <circle r={30} fill={colors.info} opacity={0.18} />
      <circle r={8} fill={colors.info} stroke="#FFFFFF" strokeWidth={3} />
    </Graphic>
  );
}

/** A pickup truck from above, heading north. */
function TruckGraphic({ colors }: GraphicProps) {
  return (
    <Graphic size={52}>
      <circle r={26} fill={colors.accent} opacity={0.2} />
      <rect
        x={-9}
        y={-19}
        width={18}
        height={38}
        rx={6}
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={2}
      />
      <path d="M-6 -8q6 -3.5 12 0v4h-12z" fill={colors.onAccent} />
      <rect x={-6} y={2} width={12} height={13} rx={2} fill={colors.onAccent} opacity={0.35} />
    </Graphic>
  );
}

export const MARKER_GRAPHICS = {
  pickup: PickupGraphic,
  dropoff: DropoffGraphic,
  user: UserGraphic,
  truck: TruckGraphic,
};

export type MarkerKind = keyof typeof MARKER_GRAPHICS;
