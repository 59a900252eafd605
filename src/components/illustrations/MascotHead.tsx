import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { MascotPose } from './mascotPose';
import { palette } from './palette';

function OpenEyes() {
  return (
    <G>
      <Ellipse cx={75} cy={67} rx={6} ry={7} fill={palette.outline} />
      <Ellipse cx={125} cy={67} rx={6} ry={7} fill={palette.outline} />
      <Circle cx={77} cy={64} r={2.2} fill={palette.white} />
      <Circle cx={127} cy={64} r={2.2} fill={palette.white} />
    </G>
  );
}

function FaceLine({ path, width }: { path: string; width: number }) {
  return (
    <Path d={path} fill="none" stroke={palette.outline} strokeWidth={width} strokeLinecap="round" />
  );
}

const EYES: Record<MascotPose, ReactElement> = {
  default: <OpenEyes />,
  sleeping: <FaceLine path="M67 67q8 8 16 0m34 0q8 8 16 0" width={3.2} />,
  cheering: <FaceLine path="M67 69q8-13 16 0m34 0q8-13 16 0" width={3.6} />,
  puzzled: (
    <G>
      <OpenEyes />
      <FaceLine path="M68 55q7 0 12-4m39-1q6-5 13 0" width={2.4} />
    </G>
  ),
};

const MOUTHS: Record<MascotPose, ReactElement | null> = {
  default: <Path d="M93 92c0 12 14 12 14 0z" fill={palette.tongue} />,
  sleeping: null,
  cheering: (
    <G>
      <Path d="M88 90c0 25 24 25 24 0z" fill={palette.outline} />
      <Path d="M92 104c4-6 12-6 16 0-4 6.5-12 6.5-16 0z" fill={palette.tongue} />
    </G>
  ),
  puzzled: <Ellipse cx={100} cy={99} rx={3.6} ry={4.2} fill={palette.outline} />,
};

const TILT_DEGREES: Record<MascotPose, number> = {
  default: 0,
  sleeping: -7,
  cheering: 0,
  puzzled: -13,
};

export function MascotHead({ pose }: { pose: MascotPose }) {
  return (
    <G transform={`rotate(${TILT_DEGREES[pose]} 100 100)`}>
      <Circle cx={49} cy={47} r={12} fill={palette.fur} />
      <Circle cx={151} cy={47} r={12} fill={palette.fur} />
      <Circle cx={50} cy={48} r={6} fill={palette.furDarkest} />
      <Circle cx={150} cy={48} r={6} fill={palette.furDarkest} />
      <Path
        d="M100 18c36 0 60 22 60 54 0 29-25 46-60 46s-60-17-60-46c0-32 24-54 60-54z"
        fill={palette.furLight}
      />
      <Path
        d="M100 40c9-7 20-9 30-5 16 7 25 22 25 39 0 26-23 41-55 41s-55-15-55-41c0-17 9-32 25-39 10-4 21-2 30 5z"
        fill={palette.face}
      />
      <Ellipse cx={62} cy={85} rx={10} ry={6.5} fill={palette.cheek} />
      <Ellipse cx={138} cy={85} rx={10} ry={6.5} fill={palette.cheek} />
      {MOUTHS[pose]}
      <Ellipse cx={90} cy={86} rx={12} ry={9.5} fill={palette.white} />
      <Ellipse cx={110} cy={86} rx={12} ry={9.5} fill={palette.white} />
      <Path
        d="M100 72c7 0 10 2 10 5 0 4-6 8-10 8s-10-4-10-8c0-3 3-5 10-5z"
        fill={palette.outline}
      />
      <FaceLine path="M100 84v3c0 5-8 7-12 3m12-3c0 5 8 7 12 3" width={2} />
      <Path
        d="M76 86l-12-2m13 7l-11 4m58-9l12-2m-13 7l11 4"
        stroke={palette.furLight}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      {EYES[pose]}
    </G>
  );
}
