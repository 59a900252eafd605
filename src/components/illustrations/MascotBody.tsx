import { Ellipse, G, Path } from 'react-native-svg';

import { palette } from './palette';

export function MascotBody() {
  return (
    <G>
      <Path d="M140 168c20 2 36-8 42-22 3-7-4-11-10-7-9 7-20 10-32 9z" fill={palette.furDark} />
      <Path
        d="M100 92c34 0 52 26 52 56 0 26-20 40-52 40s-52-14-52-40c0-30 18-56 52-56z"
        fill={palette.fur}
      />
      <Ellipse cx={100} cy={152} rx={33} ry={31} fill={palette.belly} />
      <G fill={palette.furDarkest}>
        <Ellipse cx={70} cy={184} rx={17} ry={10} transform="rotate(-10 70 184)" />
        <Ellipse cx={130} cy={184} rx={17} ry={10} transform="rotate(10 130 184)" />
      </G>
    </G>
  );
}
