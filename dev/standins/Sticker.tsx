import { create as createQrCode } from 'qrcode';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const STICKER_SIZE = 184;
const QR_CODE_SIZE = 132;

export function formatPrintedNumber(code: string): string {
  return code.replace(/\d{4}/g, '$& ').trim();
}

export function getQrPayload(code: string): string {
  return `https://dakko.example/s/${code}`;
}

export function Sticker({ code }: { code: string }) {
  const { size, data } = createQrCode(getQrPayload(code)).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

  return (
    <View style={styles.sticker}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="#111614" />
      </Svg>
      <Text style={styles.number}>{formatPrintedNumber(code)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: 'center',
    paddingTop: 17,
    gap: 9,
    borderRadius: 12,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 10px 28px rgba(0, 0, 0, 0.35)',
    transform: [{ rotate: '-4deg' }],
  },
  number: { fontSize: 13, color: '#111614', fontVariant: ['tabular-nums'] },
});
