import { getCropRectangle, getInitialFraming, moveFraming, zoomFraming } from './cropGeometry';

const portrait = { width: 1600, height: 2000, aspectRatio: 16 / 9 };
const centered = getInitialFraming(portrait);

test('the initial crop is the largest centred rectangle', () => {
  expect(getCropRectangle(portrait, centered)).toEqual({
    originX: 0,
    originY: 550,
    width: 1600,
    height: 900,
  });
});

test('a move stops at the edge of the image', () => {
  const framing = moveFraming(portrait, centered, { x: 5, y: -5 });

  expect(getCropRectangle(portrait, framing)).toMatchObject({ originX: 0, originY: 0 });
});

test.each([
  [2, 800],
  [100, 400],
  [0.1, 1600],
])('zooming by %p gives a crop %p pixels wide', (factor, expectedWidth) => {
  const framing = zoomFraming(portrait, centered, factor);

  expect(getCropRectangle(portrait, framing).width).toBe(expectedWidth);
});

test.each([
  [1, 1],
  [333, 187],
  [4001, 2250],
  [7, 5000],
  [5000, 7],
])('a crop at the far corner of a %p x %p image lies inside it', (width, height) => {
  const bounds = { width, height, aspectRatio: 16 / 9 };
  const zoomed = zoomFraming(bounds, getInitialFraming(bounds), 1.37);

  const crop = getCropRectangle(bounds, moveFraming(bounds, zoomed, { x: 1e4, y: 1e4 }));

  expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
  expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
  expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0);
});
