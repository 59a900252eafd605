import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { MascotPose } from './mascotPose';
import { palette } from './palette';
import { StarfishShape } from './StarfishShape';

function Paw({ x, y, degrees }: { x: number; y: number; degrees: number }) {
  return (
    <Ellipse
      rx={17}
      ry={10.5}
      fill={palette.furDark}
      transform={`translate(${x} ${y}) rotate(${degrees})`}
    />
  );
}

function Stroke({ path, color, width }: { path: string; color: string; width: number }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const GESTURES: Record<MascotPose, ReactElement> = {
  default: (
    <G>
      <StarfishShape transform="translate(100 147)" />
      <Paw x={70} y={140} degrees={32} />
      <Paw x={130} y={140} degrees={-32} />
    </G>
  ),
  sleeping: (
    <G>
      <StarfishShape transform="translate(100 143) rotate(-14)" />
      <Paw x={76} y={148} degrees={18} />
      <Paw x={124} y={148} degrees={-18} />
      <Stroke path="M164 44h10l-10 12h10" color={palette.lavender} width={3.4} />
      <Stroke path="M176 12h16l-16 19h16" color={palette.lavender} width={4.4} />
    </G>
  ),
  cheering: (
    <G>
      <Stroke path="M60 131q-22-7-33-29m113 29q22-7 33-29" color={palette.furDark} width={21} />
      <Circle cx={27} cy={102} r={4.5} fill={palette.cheek} />
      <Circle cx={173} cy={102} r={4.5} fill={palette.cheek} />
      <StarfishShape transform="translate(178 75) rotate(14) scale(0.85)" />
      <Stroke path="M14 72l5 7m156-56 5-7" color={palette.coral} width={5} />
      <Stroke path="M25 22l6 6m-17 110 7-4" color={palette.sky} width={5} />
      <Stroke path="M12 48l8 1m168-6 6-3" color={palette.sage} width={5} />
    </G>
  ),
  puzzled: (
    <G>
      <StarfishShape transform="translate(95 153) rotate(16) scale(0.9)" />
      <Paw x={68} y={146} degrees={32} />
      <Paw x={131} y={119} degrees={62} />
      <Stroke path="M166 28c1-15 25-15 25 1 0 10-13 10-14 21" color={palette.sage} width={6.5} />
      <Circle cx={176} cy={63} r={4.2} fill={palette.sage} />
    </G>
  ),
};

/** The layer in front of the head and body: paws, starfish and the marks around the figure. */
export function MascotGesture({ pose }: { pose: MascotPose }) {
  return GESTURES[pose];
}
