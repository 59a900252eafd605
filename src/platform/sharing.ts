import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import { z } from 'zod';

import { PAGE } from '@/domain/reports/documentStyles';
import type { Clipboard, Services } from '@/services/types';

export const shareText: Services['shareText'] = async ({ title, message }) => {
  const { action } = await Share.share({ title, message }, { subject: title, dialogTitle: title });
  return action === Share.sharedAction;
};

/** What iOS rejects with when the print dialog is closed. Android resolves once it opens. */
const cancellationSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

/** iOS defaults to US Letter without margins. Android takes its margins from the `@page` rule. */
export const printHtml: Services['printHtml'] = async (html) => {
  const { width, height, margin } = PAGE;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  try {
    await printAsync({ html, width, height, margins });
  } catch (error) {
    if (!cancellationSchema.safeParse(error).success) throw error;
  }
};

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
