import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** Black on white in both color schemes, because not every scanner reads an inverted code. */
export function QrCode({ payload, size }: { payload: string; size: number }) {
  const { path, moduleCount } = useMemo(() => {
    const { modules } = createQrCode(payload);
    const squares = Array.from(modules.data, (isDark, index) =>
      isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
    );
    return { path: squares.join(''), moduleCount: modules.size };
  }, [payload]);
  const length = moduleCount + 2 * QUIET_ZONE;

  return (
    <Svg width={size} height={size} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${length} ${length}`}>
      <Rect x={-QUIET_ZONE} y={-QUIET_ZONE} width={length} height={length} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
