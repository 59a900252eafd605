import { StyleSheet, Text, View } from 'react-native';

import { QrCode } from '@/components/caregivers/QrCode';

export const STICKER_SIZE = 184;
const QR_CODE_SIZE = 152;

export function formatPrintedNumber(code: string): string {
  return code.replace(/\d{4}/g, '$& ').trim();
}

export function getQrPayload(code: string): string {
  return `https://dakko.example/s/${code}`;
}

export function Sticker({ code }: { code: string }) {
  return (
    <View style={styles.sticker}>
      <QrCode payload={getQrPayload(code)} size={QR_CODE_SIZE} />
      <Text style={styles.number}>{formatPrintedNumber(code)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    alignItems: 'center',
    paddingTop: 6,
    borderRadius: 12,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 10px 28px rgba(0, 0, 0, 0.35)',
    transform: [{ rotate: '-4deg' }],
  },
  number: { fontSize: 13, color: '#111614', fontVariant: ['tabular-nums'] },
});
