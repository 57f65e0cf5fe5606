import { getCropRegion } from './cropRegion';

const PHOTO = { width: 4000, height: 3000 };

it('rounds the origin to whole pixels', () => {
  const rectangle = { originX: 499.6, originY: 10.2, width: 2000, height: 2000 };

  expect(getCropRegion(rectangle, PHOTO)).toEqual({ x: 500, y: 10, size: 2000 });
});

it('squares a rectangle whose sides were rounded differently', () => {
  const rectangle = { originX: 500, originY: 0, width: 2999, height: 3000 };

  expect(getCropRegion(rectangle, PHOTO).size).toBe(3000);
});

it('moves a rectangle that passes the edges back inside the photo', () => {
  const rectangle = { originX: 2100, originY: -40, width: 2000, height: 2000 };

  expect(getCropRegion(rectangle, PHOTO)).toEqual({ x: 2000, y: 0, size: 2000 });
});

it('limits the size to the shorter side of the photo', () => {
  const rectangle = { originX: 0, originY: 0, width: 3400, height: 3000 };

  expect(getCropRegion(rectangle, PHOTO).size).toBe(3000);
});
