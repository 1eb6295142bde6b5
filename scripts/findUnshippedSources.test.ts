import { findUnshippedSources } from './findUnshippedSources';

const ROOT = '/home/dev/holdall';

test.each([
  'dev/fakes/billing.ts',
  'test/support/render.tsx',
  'app/native/nfc.test.ts',
])('finds %s', source => {
  expect(findUnshippedSources([`${ROOT}/${source}`], ROOT)).toEqual([source]);
});

test.each([
  'app/App.tsx',
  'data/device.ts',
  'node_modules/library/dev/index.js',
])('allows %s', source => {
  expect(findUnshippedSources([`${ROOT}/${source}`], ROOT)).toEqual([]);
});
