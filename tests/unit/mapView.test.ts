import { PREFECTURE_CODES } from '@/domain/accounts/schemas';
import { listAreas } from '@/domain/map/areas';
import {
  getCameraRegion,
  getJapanCamera,
  getRegionCamera,
  getViewPoint,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
} from '@/domain/map/camera';
import { CAPITALS, findCapital } from '@/domain/map/capitals';

const SIZE = { width: 288, height: 256 };
const CAMERA = { latitude: 35.68, longitude: 139.77, zoom: 8 };

describe('camera', () => {
  it('shows every capital in the view of all Japan', () => {
    const hiddenCapitals = CAPITALS.filter((capital) => {
      const { x, y } = getViewPoint(capital, getJapanCamera(SIZE), SIZE);
      return x < 0 || y < 0 || x > SIZE.width || y > SIZE.height;
    });
    expect(hiddenCapitals).toEqual([]);
  });

  it('moves the land by the translation of a drag', () => {
    const point = getViewPoint(CAMERA, panCamera(CAMERA, { x: 30, y: -20 }), SIZE);
    expect(point).toEqual({ x: expect.closeTo(144 + 30), y: expect.closeTo(128 - 20) });
  });

  it('limits the zoom', () => {
    expect(zoomCamera(CAMERA, 20).zoom).toBe(MAX_ZOOM);
  });

  it('keeps the zoom through a conversion to a region and back', () => {
    expect(getRegionCamera(getCameraRegion(CAMERA, SIZE), SIZE).zoom).toBeCloseTo(CAMERA.zoom);
  });
});

describe('areas', () => {
  const counts = { 5339451: 5, 5339452: 4, 6441: 3 };

  it('has a capital for each prefecture', () => {
    expect(CAPITALS.map((capital) => capital.prefecture)).toEqual(PREFECTURE_CODES);
  });

  it('sums the counts by nearest capital, largest first', () => {
    expect(listAreas(counts, null)).toMatchObject([
      { prefecture: '13', familyCount: 9 },
      { prefecture: '01', familyCount: 3 },
    ]);
  });

  it('lists the area nearest to the origin first', () => {
    expect(listAreas(counts, findCapital('02'))[0].prefecture).toBe('01');
  });
});
