import { createTagUris, createThingUrl, parseThingUrl } from './thingLinks';

const ID = '5a3c1e00-0000-4000-8000-00000000000a';
const DOMAIN = 'holdall.example.com';

test('a tag holds only the app link without a link domain', () => {
  expect(createTagUris(ID, null)).toEqual([`holdall://thing/${ID}`]);
});

test('a tag holds the https link first with a link domain', () => {
  expect(createTagUris(ID, DOMAIN)).toEqual([
    `https://${DOMAIN}/thing/${ID}`,
    `holdall://thing/${ID}`,
  ]);
});

test('a label prefers the https link', () => {
  expect(createThingUrl(ID, DOMAIN)).toBe(`https://${DOMAIN}/thing/${ID}`);
});

test.each([
  `holdall://thing/${ID}`,
  `holdall://thing/${ID}/`,
  `HOLDALL://THING/${ID.toUpperCase()}`,
  `https://${DOMAIN}/thing/${ID}?source=label#top`,
])('parses %s', url => {
  expect(parseThingUrl(url, DOMAIN)).toBe(ID);
});

test.each([
  '',
  'holdall://thing/',
  'holdall://thing/42',
  `holdall://thing/${ID}/edit`,
  `holdall://space/${ID}`,
  `https://example.com/thing/${ID}`,
  `https://${DOMAIN}.example.org/thing/${ID}`,
])('finds no Thing in "%s"', url => {
  expect(parseThingUrl(url, DOMAIN)).toBeNull();
});
