// An app test, because only these projects transform supercluster's ES module.
import { getJapanCamera, MAX_ZOOM } from '@/domain/map/camera';
import { addOwnHeart, createHeartIndex, getHeartSize, listHearts } from '@/domain/map/hearts';
import { getMeshCenter } from '@/domain/map/mesh';

const SIZE = { width: 360, height: 380 };
const TOKYO = getMeshCenter('5339461');
const index = createHeartIndex({ 5339461: 5, 5339462: 4, 6441: 3 });

function listCounts(camera) {
  return listHearts(index, camera, SIZE)
    .map((heart) => heart.familyCount)
    .sort();
}

it('sums neighboring cells in the view of all Japan', () => {
  expect(listCounts(getJapanCamera(SIZE))).toEqual([3, 9]);
});

it('separates neighboring cells at the maximum zoom', () => {
  expect(listCounts({ ...TOKYO, zoom: MAX_ZOOM })).toEqual([4, 5]);
});

it('marks the heart that the own heart would overlap', () => {
  const heart = { ...TOKYO, id: 'tokyo', familyCount: 5, isOwn: false };
  expect(addOwnHeart([heart], TOKYO, 8)).toEqual([{ ...heart, isOwn: true }]);
});

it('adds the own heart where no count is published', () => {
  expect(addOwnHeart([], TOKYO, 8)).toMatchObject([{ ...TOKYO, familyCount: 0, isOwn: true }]);
});

it('draws a larger heart for a larger count', () => {
  expect(getHeartSize(300)).toBeGreaterThan(getHeartSize(3));
});
