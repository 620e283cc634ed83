import { formatExposureBias, formatTimeLeft } from './cameraTexts';

it.each([
  [59, { amount: '<1', unit: 'min' }],
  [179, { amount: '2', unit: 'min' }],
  [59_999, { amount: '999', unit: 'min' }],
  [60_000, { amount: '16', unit: 'h' }],
])('rounds %d seconds left down to %j', (secondsLeft, expected) => {
  expect(formatTimeLeft(secondsLeft)).toEqual(expected);
});

it.each([
  [0.66, '+0.7 EV'],
  [-2, '−2.0 EV'],
  [-0.01, '0.0 EV'],
])('writes a bias of %d as %s', (biasEv, expectedText) => {
  expect(formatExposureBias(biasEv)).toBe(expectedText);
});
