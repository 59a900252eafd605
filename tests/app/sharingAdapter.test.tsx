import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';

import { clipboard, printHtml, shareText } from '@/platform/sharing';

// These packages are the native side of the adapters under test.
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

function rejectPrint(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

describe('printHtml', () => {
  it('prints on A4 with margins', async () => {
    await printHtml('<p>Report</p>');

    expect(printAsync).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 34, right: 34, bottom: 34, left: 34 },
    });
  });

  it('resolves when the dialog is cancelled', async () => {
    rejectPrint('ERR_PRINT_INCOMPLETE');

    await expect(printHtml('<p>Report</p>')).resolves.toBeUndefined();
  });

  it('rejects when the job fails', async () => {
    rejectPrint('ERR_PRINTING_JOB_FAILED');

    await expect(printHtml('<p>Report</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});

describe('shareText', () => {
  const content = { title: 'Hana’s day', message: 'Sleep: 12h' };

  it('gives the title to the share sheet of each platform', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await shareText(content);

    expect(share).toHaveBeenCalledWith(content, {
      subject: content.title,
      dialogTitle: content.title,
    });
  });

  it.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ] as const)('maps %s to %s', async (action, expected) => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });

    expect(await shareText(content)).toBe(expected);
  });
});

describe('clipboard', () => {
  it('reads text', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce('ABCD');

    expect(await clipboard.readText()).toBe('ABCD');
  });

  it('writes text', async () => {
    await clipboard.writeText('ABCD');

    expect(setStringAsync).toHaveBeenCalledWith('ABCD');
  });
});
