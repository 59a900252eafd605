import { Circle, G, Path } from 'react-native-svg';

import { palette } from './palette';

const ARM_ANGLES = [0, 72, 144, 216, 288];

/** The starfish, centered on the origin with a radius of 24 units, for use inside an `Svg`. */
export function StarfishShape({ transform }: { transform?: string }) {
  return (
    <G transform={transform}>
      <Path
        d="M0-20 6.2-8.5 19-6.2 10 3.2 11.8 16.2 0 10.5-11.8 16.2-10 3.2-19-6.2-6.2-8.5z"
        fill={palette.star}
        stroke={palette.star}
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <G fill={palette.starDot}>
        <Circle r={1.6} />
        {ARM_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Circle cy={-6} r={1.4} />
            <Circle cy={-11.5} r={1.2} />
          </G>
        ))}
      </G>
    </G>
  );
}
