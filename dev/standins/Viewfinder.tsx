import { useEffect, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { CameraViewProps } from '@/services/types';

import { SAMPLE_SERIALS } from '../seed/samples';
import { readSettings, writeSetting } from './settings';
import { formatPrintedNumber, getQrPayload, Sticker, STICKER_SIZE } from './Sticker';

const SERIAL_STATES = ['unused', 'used', 'void', 'unknown'] as const;
type SerialState = (typeof SERIAL_STATES)[number];

const LABELS = {
  en: {
    hint: 'Tap the sample sticker',
    unused: 'Fresh',
    used: 'Used',
    void: 'Void',
    unknown: 'Unknown',
  },
  ja: {
    hint: '見本のシールをタップ',
    unused: '未使用',
    used: '登録済み',
    void: '無効',
    unknown: '不明',
  },
};

function getSampleCode(state: SerialState): string {
  const serials = SAMPLE_SERIALS.filter((serial) => serial.state === state);
  const serial = serials[readSettings().scannedStickerCount % serials.length];
  if (!serial) throw new Error(`SAMPLE_SERIALS has no serial with state=${state}`);
  return serial.code;
}

/** Stands in for the camera: tapping the sample sticker reports its QR code. */
export function Viewfinder({ ref, isTorchOn, onQrCode, onError }: CameraViewProps) {
  const labels = useTranslation().i18n.language === 'ja' ? LABELS.ja : LABELS.en;
  const [{ stickerCode, isCameraBroken }] = useState(readSettings);
  const [selectedState, setSelectedState] = useState<SerialState>('unused');
  const [code, setCode] = useState(() => stickerCode ?? getSampleCode('unused'));

  useEffect(() => {
    if (isCameraBroken) onError();
  }, [isCameraBroken, onError]);

  /** Makes "Fresh" offer the next unused sample. */
  function recordScan() {
    if (code === getSampleCode('unused')) {
      writeSetting('scannedStickerCount', readSettings().scannedStickerCount + 1);
    }
  }

  useImperativeHandle(ref, () => ({
    async takePicture() {
      recordScan();
      return `data:text/plain,${encodeURIComponent(formatPrintedNumber(code))}`;
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="viewfinder" cx="50%" cy="40%" rx="95%" ry="55%" fx="50%" fy="40%">
            <Stop offset="0" stopColor={isTorchOn ? '#9AA396' : '#56645D'} />
            <Stop offset="1" stopColor="#1B2320" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#viewfinder)" />
      </Svg>
      <Pressable
        role="button"
        aria-label={labels.hint}
        testID="sample-sticker"
        style={({ pressed }) => [styles.sticker, pressed && styles.pressed]}
        onPress={() => {
          recordScan();
          onQrCode(getQrPayload(code));
        }}
      >
        <Sticker code={code} />
      </Pressable>
      <View style={styles.controls}>
        <View style={styles.chips}>
          {SERIAL_STATES.map((state) => (
            <Pressable
              key={state}
              role="radio"
              aria-checked={state === selectedState}
              testID={`sample-sticker-${state}`}
              style={[styles.chip, state === selectedState && styles.selectedChip]}
              onPress={() => {
                setSelectedState(state);
                setCode(getSampleCode(state));
              }}
            >
              <Text style={styles.label}>{labels[state]}</Text>
            </Pressable>
          ))}
        </View>
        <Text style={styles.label}>{labels.hint}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The scan screen draws its frame around this point and keeps the bottom 22% for its controls.
  sticker: { position: 'absolute', top: '40%', marginTop: -STICKER_SIZE / 2, alignSelf: 'center' },
  pressed: { transform: [{ scale: 0.97 }] },
  controls: { position: 'absolute', top: '62%', alignSelf: 'center', alignItems: 'center', gap: 8 },
  chips: {
    flexDirection: 'row',
    gap: 2,
    borderRadius: 999,
    backgroundColor: '#00000059',
  },
  chip: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 999 },
  selectedChip: { backgroundColor: '#FFFFFF33' },
  label: { fontSize: 12, color: '#ECF2EE' },
});
