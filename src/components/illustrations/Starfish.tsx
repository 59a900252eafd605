import { memo } from 'react';
import Svg from 'react-native-svg';

import { StarfishShape } from './StarfishShape';

/** The symbol for points. Decorative: the text beside it must name the points. */
export const Starfish = memo(function Starfish({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-24 -26 48 48" aria-hidden>
      <StarfishShape />
    </Svg>
  );
});
