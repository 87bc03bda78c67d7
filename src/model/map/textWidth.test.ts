import { scaleToFit, textWidth } from './textWidth';

test('text grows as far as its room allows, from 100% to 130%', () => {
  const width = textWidth('Gasoline', 15, 'bold');
  const scales = [0.5, 1.25, 2].map((share) => scaleToFit('Gasoline', 'body', share * width));
  expect(scales).toEqual([1, 1.25, 1.3]);
});
