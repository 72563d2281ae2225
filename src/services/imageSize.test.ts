import { fitImageSize } from './imageSize';

it('limits the longer edge and keeps the aspect ratio', () => {
  expect(fitImageSize({ width: 3000, height: 4000 }, 2000)).toEqual({ width: 1500, height: 2000 });
});

it('does not enlarge a small image', () => {
  expect(fitImageSize({ width: 300, height: 200 }, 2000)).toEqual({ width: 300, height: 200 });
});

it('keeps at least one pixel of a very thin image', () => {
  expect(fitImageSize({ width: 9000, height: 2 }, 600)).toEqual({ width: 600, height: 1 });
});
