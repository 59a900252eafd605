// The dev app bundles this file, so it must not import Node modules.

export const TEST_PASSWORD = 'dakko-test-1234';

export type TestLoginKey = 'hana' | 'papa' | 'zero' | 'fifty' | 'hundred' | 'twins';

export interface TestLogin {
  key: TestLoginKey;
  email: string;
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    key: 'hana',
    email: 'hana@example.com',
    description: '340 points, a 4-month-old with logs, pack history and orders in every state',
  },
  { key: 'papa', email: 'papa@example.com', description: '0 points, a caregiver of Hana' },
  { key: 'zero', email: 'zero@example.com', description: '0 points, expecting a baby' },
  { key: 'fifty', email: 'fifty@example.com', description: '50 points, a 3-month-old' },
  { key: 'hundred', email: 'hundred@example.com', description: '100 points, a 3-month-old' },
  { key: 'twins', email: 'twins@example.com', description: '60 points, twins with logs' },
];

export const LEGACY_TEST_LOGINS = [
  { source: 'program', memberId: 'DK100234', pointBalance: 1280 },
  { source: 'partner', memberId: 'partner@example.com', pointBalance: 450 },
] as const;

export interface SampleSerial {
  code: string;
  /** The state right after seeding. An `unknown` serial has a valid check digit and no document. */
  state: 'unused' | 'used' | 'void' | 'unknown';
  points: number;
  productId: string;
  label: string;
}

function createSample(
  code: string,
  state: SampleSerial['state'],
  points: number,
  productId: string,
  label: string,
): SampleSerial {
  return { code, state, points, productId, label };
}

export const SAMPLE_SERIALS: SampleSerial[] = [
  createSample('49073126588402131', 'unused', 10, 'tape-m', 'Soft Tape M'),
  createSample('49075260181590834', 'unused', 10, 'tape-m', 'Soft Tape M'),
  createSample('49070166131860914', 'unused', 10, 'tape-m', 'Soft Tape M'),
  createSample('49073909960308241', 'unused', 10, 'tape-m', 'Soft Tape M'),
  createSample('49076281948219938', 'unused', 10, 'tape-s', 'Soft Tape S'),
  createSample('49075181909378652', 'unused', 10, 'tape-s', 'Soft Tape S'),
  createSample('49077975432319480', 'unused', 10, 'tape-s', 'Soft Tape S'),
  createSample('49077574911862525', 'unused', 10, 'tape-nb', 'Soft Tape NB'),
  createSample('49077601895559797', 'unused', 10, 'tape-nb', 'Soft Tape NB'),
  createSample('49077114710497465', 'unused', 10, 'tape-l', 'Soft Tape L'),
  createSample('49075075291703429', 'unused', 10, 'tape-l', 'Soft Tape L'),
  createSample('49073667127684260', 'unused', 10, 'pants-m', 'Active Pants M'),
  createSample('49078465632122333', 'unused', 10, 'pants-m', 'Active Pants M'),
  createSample('49070792440268598', 'unused', 10, 'pants-l', 'Active Pants L'),
  createSample('49079528907866662', 'unused', 10, 'pants-xl', 'Active Pants XL'),
  createSample('49071760313721597', 'unused', 5, 'wipes', 'Pure Water Wipes'),
  createSample('49070109281590137', 'unused', 5, 'nursing-pads', 'Nursing Pads'),
  createSample('49079624595711771', 'unused', 40, 'tape-m', 'Soft Tape M, bonus sticker'),
  createSample('49077741215472808', 'unused', 40, 'tape-m', 'Soft Tape M, bonus sticker'),
  createSample('49073852808414850', 'unused', 40, 'tape-m', 'Soft Tape M, bonus sticker'),
  createSample('49072538885393369', 'used', 10, 'tape-m', 'Already registered'),
  createSample('49073387500474397', 'void', 10, 'tape-m', 'Voided sticker'),
  createSample('49075755131373536', 'unknown', 0, 'tape-m', 'Never issued'),
];
