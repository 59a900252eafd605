import { formatSerial } from '@/domain/points/serial';
import { getJapanDate } from '@/domain/time/calendar';

import {
  createDevice,
  fillField,
  findControl,
  press,
  renderApp,
  screen,
  submitSerial,
  typeSerial,
  waitForText,
} from '../support/app';
import {
  createMember,
  createSerial,
  generateSerialCode,
  readPointTxns,
  writeDocument,
} from '../support/backend';

async function openScan(deviceOptions?: Parameters<typeof createDevice>[0]) {
  const member = await createMember();
  const device = await renderApp({ member, path: '/scan', device: createDevice(deviceOptions) });
  return { ...device, uid: member.uid };
}

describe('camera', () => {
  it('registers a code once when 5 frames report it', async () => {
    const { code } = await createSerial({ points: 10 });
    const { camera, connectivity } = await openScan();

    await camera.emitQrCode(code, 5);
    await waitForText('+10 points');
    await camera.emitQrCode(code, 5);

    expect(screen.getByText('+10 points')).toBeVisible();
    expect(connectivity.getCallCount('registerSerial')).toBe(1);
  });

  it('ignores a registered code that stays in view after Scan another', async () => {
    const { code } = await createSerial({ points: 10 });
    const { camera, connectivity } = await openScan();
    await camera.emitQrCode(code, 1);
    await press('Scan another');
    await findControl('Torch', 'switch');

    await camera.emitQrCode(code, 1);

    expect(screen.queryByText('Registering…')).toBeNull();
    expect(connectivity.getCallCount('registerSerial')).toBe(1);
  });

  it('reads a registered code again once it has been out of view', async () => {
    const { code } = await createSerial({ points: 10 });
    const { camera, clock } = await openScan();
    await camera.emitQrCode(code, 1);
    await press('Scan another');
    clock.advance(5000);

    await camera.emitQrCode(code, 1);

    await waitForText('Already registered');
  });

  it('asks for an undetermined permission and starts', async () => {
    const { camera } = await openScan({ cameraPermission: 'undetermined' });

    await camera.waitUntilStarted();

    expect(await camera.getPermission()).toBe('granted');
  });

  it('opens the typing tab with a settings link when permission is denied', async () => {
    const { openSystemSettings } = await openScan({ cameraPermission: 'denied' });

    await press('Open phone settings');

    expect(await findControl('Type number', 'tab')).toBeSelected();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the typing tab when the camera fails to start', async () => {
    const { camera } = await openScan();

    await camera.emitError();

    await waitForText('The camera didn’t start');
    expect(await findControl('Type number', 'tab')).toBeSelected();
  });

  it('offers Retry when a screen throws while rendering', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = createDevice();
    device.camera.View = function BrokenCamera() {
      throw new Error('The camera view failed to render');
    };
    await renderApp({ member: await createMember(), path: '/scan', device });

    await waitForText('Something went wrong');

    expect(await findControl('Retry')).toBeEnabled();
    consoleError.mockRestore();
  });

  it('turns the torch on', async () => {
    const { camera } = await openScan();
    await camera.waitUntilStarted();
    expect(camera.isTorchOn()).toBe(false);

    await press('Torch', 'switch');

    expect(camera.isTorchOn()).toBe(true);
  });
});

describe('Read number', () => {
  it('registers the serial in the picture', async () => {
    const { code } = await createSerial({ points: 10 });
    const { camera } = await openScan({ recognizedLines: ['Dakko points', formatSerial(code)] });
    await camera.waitUntilStarted();

    await press('Read number');

    await waitForText('+10 points');
  });

  it('reports a picture without a serial', async () => {
    const { camera } = await openScan({ recognizedLines: ['Size M', '62'] });
    await camera.waitUntilStarted();

    await press('Read number');

    await waitForText('We couldn’t read the number');
  });

  it('is hidden without a text recognizer', async () => {
    const { camera } = await openScan();

    await camera.waitUntilStarted();

    expect(screen.queryByText('Read number')).toBeNull();
  });
});

describe('typing', () => {
  it('regroups a pasted number as 4-4-4-4-1', async () => {
    await openScan();

    await typeSerial(' １２３４-5678-90123456-7\n');

    expect(screen.getByLabelText('17-digit number')).toHaveDisplayValue('1234 5678 9012 3456 7');
  });

  it('keeps the caret at an edit in the middle', async () => {
    await openScan();
    await typeSerial('123456789');

    await fillField('17-digit number', '12034 5678 9');

    const field = screen.getByDisplayValue('1203 4567 89');
    expect(field).toHaveProp('selection', { start: 3, end: 3 });
  });
});

describe('rejections', () => {
  it('rejects a wrong check digit without a call', async () => {
    const { connectivity } = await openScan();

    await submitSerial('00000000000000001');

    await waitForText('Check the number');
    expect(connectivity.getCallCount('registerSerial')).toBe(0);
  });

  it('rejects a QR code without a serial', async () => {
    const { camera } = await openScan();

    await camera.emitQrCode('https://example.com/menu');

    await waitForText('This isn’t a Dakko sticker');
  });

  it('rejects an unknown serial', async () => {
    const { camera } = await openScan();

    await camera.emitQrCode(generateSerialCode());

    await waitForText('We don’t know this number');
  });

  it('rejects a void serial', async () => {
    const { code } = await createSerial({ state: 'void' });
    const { camera } = await openScan();

    await camera.emitQrCode(code);

    await waitForText('This sticker is no longer valid');
  });

  it.each([
    { successCount: 30, unknownCodeCount: 0, expectedText: 'That’s 30 stickers today' },
    { successCount: 0, unknownCodeCount: 10, expectedText: 'Registration is paused for today' },
  ])(
    'rejects a serial after $successCount registrations and $unknownCodeCount unknown codes',
    async ({ expectedText, ...counts }) => {
      const { code } = await createSerial();
      const { camera, uid } = await openScan();
      const date = getJapanDate(Date.now());
      await writeDocument(`registrationCounters/${uid}`, { date, ...counts });

      await camera.emitQrCode(code);

      await waitForText(expectedText);
    },
  );
});

describe('network', () => {
  it('times out a lost response at 15 s, and credits the retry once', async () => {
    const { code } = await createSerial({ points: 10 });
    const { camera, clock, connectivity, uid } = await openScan();
    const droppedResponse = connectivity.dropNextResponse('registerSerial');
    await camera.emitQrCode(code);
    await droppedResponse;
    await waitForText('Registering…');

    clock.advance(15_000);
    await waitForText('Connect to register points');
    await press('Try again');
    await camera.emitQrCode(code);

    await waitForText('+10 points');
    expect(await readPointTxns(uid)).toMatchObject([{ kind: 'earn', delta: 10 }]);
  });

  it('queues nothing while offline', async () => {
    const offlineSerial = await createSerial({ points: 10 });
    const onlineSerial = await createSerial({ points: 20 });
    const { camera, connectivity, uid } = await openScan();
    connectivity.setOnline(false);

    await camera.emitQrCode(offlineSerial.code);
    await waitForText('Connect to register points');
    connectivity.setOnline(true);
    await camera.emitQrCode(onlineSerial.code);

    await waitForText('+20 points');
    expect(await readPointTxns(uid)).toMatchObject([{ serialCode: onlineSerial.code }]);
  });
});
