import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import type { Clipboard, Services } from '@/services/types';

export const shareText: Services['shareText'] = async ({ title, message }) => {
  const { action } = await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return action === Share.sharedAction;
};

export const printHtml: Services['printHtml'] = (html) => printAsync({ html });

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
