import { memo } from 'react';
import Svg from 'react-native-svg';

import { MascotBody } from './MascotBody';
import { MascotGesture } from './MascotGesture';
import { MascotHead } from './MascotHead';
import type { MascotPose } from './mascotPose';

export type { MascotPose };

interface MascotProps {
  pose?: MascotPose;
  /** Width and height in points. */
  size: number;
}

/** Rakko, the sea otter. Decorative, so screen readers skip it. */
export const Mascot = memo(function Mascot({ pose = 'default', size }: MascotProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <MascotBody />
      <MascotHead pose={pose} />
      <MascotGesture pose={pose} />
    </Svg>
  );
});
