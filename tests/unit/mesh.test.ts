import fc from 'fast-check';

import { getMapCellId, getMeshCenter, isMapCellId } from '@/domain/map/mesh';
import { addToCell, getPublishedCounts } from '@/domain/map/publishing';

describe('getMapCellId', () => {
  it.each([
    ['Tokyo Station', 35.6812, 139.7671, '5339461'],
    ['Osaka Station', 34.7025, 135.4959, '5235032'],
    ['Sapporo Station', 43.0687, 141.3508, '6441424'],
    ['Naha', 26.2124, 127.6809, '3927253'],
  ])('encodes %s', (_name, latitude, longitude, cellId) => {
    expect(getMapCellId(latitude, longitude)).toBe(cellId);
  });

  it.each([
    ['Yonaguni', 24.468, 123.004],
    ['Hateruma', 24.06, 123.78],
    ['Minamidaito', 25.83, 131.23],
    ['Amami', 28.38, 129.49],
    ['Goto', 32.7, 128.84],
    ['northern Tsushima', 34.7, 129.45],
    ['Oki', 36.21, 133.32],
    ['Chichijima in Ogasawara', 27.09, 142.19],
    ['Hahajima in Ogasawara', 26.64, 142.16],
    ['Hachijojima', 33.11, 139.79],
    ['Sado', 38.02, 138.37],
    ['Miyako in Iwate', 39.64, 141.96],
    ['Okushiri', 42.17, 139.51],
    ['Cape Soya', 45.52, 141.94],
    ['Nemuro', 43.33, 145.58],
  ])('gives a cell for %s', (_name, latitude, longitude) => {
    expect(getMapCellId(latitude, longitude)).toMatch(/^\d{7}$/);
  });

  it.each([
    ['Seoul', 37.5665, 126.978],
    ['Busan', 35.1796, 129.0756],
    ['Geoje', 34.88, 128.62],
    ['Jeju', 33.5, 126.53],
    ['Ulleungdo', 37.5, 130.87],
    ['Vladivostok', 43.1155, 131.8855],
    ['Yuzhno-Sakhalinsk', 46.96, 142.73],
    ['Taipei', 25.033, 121.5654],
    ['Sydney', -33.87, 151.21],
    ['NaN', NaN, NaN],
  ])('gives null for %s', (_name, latitude, longitude) => {
    expect(getMapCellId(latitude, longitude)).toBeNull();
  });

  it('gives only valid cells, each centered within half a cell of the point', () => {
    const latitudes = fc.integer({ min: 24_000, max: 46_000 }).map((value) => value / 1000);
    const longitudes = fc.integer({ min: 122_000, max: 146_000 }).map((value) => value / 1000);

    const property = fc.property(latitudes, longitudes, (latitude, longitude) => {
      const cellId = getMapCellId(latitude, longitude);
      fc.pre(cellId !== null);
      const center = getMeshCenter(cellId);
      expect(isMapCellId(cellId)).toBe(true);
      expect(Math.abs(center.latitude - latitude)).toBeLessThan(1 / 48 + 1e-9);
      expect(Math.abs(center.longitude - longitude)).toBeLessThan(1 / 32 + 1e-9);
    });

    fc.assert(property, { seed: 20270110, numRuns: 1000 });
  });
});

describe('getMeshCenter', () => {
  it.each([
    ['5339461', 35.6875, 139.78125],
    ['5339', 35.66667, 139.5],
  ])('decodes %s', (code, latitude, longitude) => {
    expect(getMeshCenter(code)).toEqual({ latitude: expect.closeTo(latitude, 4), longitude });
  });
});

describe('isMapCellId', () => {
  it.each(['', '5339', '53394611', '5339460', '5339465', '5339861', '5626271', '5339/61'])(
    'rejects "%s"',
    (code) => {
      expect(isMapCellId(code)).toBe(false);
    },
  );
});

describe('getPublishedCounts', () => {
  it.each([
    ['publishes a cell of 3', { 5339461: 3 }, { 5339461: 3 }],
    ['omits a cell of 2', { 5339461: 2 }, {}],
    ['pools small cells into their square', { 5339461: 2, 5339462: 1 }, { 5339: 3 }],
    ['leaves a published cell out of the pool', { 5339461: 5, 5339462: 2 }, { 5339461: 5 }],
    ['does not pool across squares', { 5339461: 2, 5235032: 2 }, {}],
  ])('%s', (_name, cellCounts, expectedCounts) => {
    expect(getPublishedCounts(cellCounts)).toEqual(expectedCounts);
  });
});

describe('addToCell', () => {
  it('omits a cell that becomes empty', () => {
    expect(addToCell({ 5339461: 1, 5339462: 2 }, '5339461', -1)).toEqual({ 5339462: 2 });
  });
});
