import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'holdall-'));

function checkConfig(overrides: object) {
  const configPath = path.join(directory, 'app.json');
  writeFileSync(
    configPath,
    JSON.stringify({
      apiUrl: 'https://api.example.com',
      linkDomain: null,
      ...overrides,
    }),
  );
  return spawnSync(
    process.execPath,
    [path.join(__dirname, 'checkReleaseConfig.js'), configPath],
    { encoding: 'utf8' },
  );
}

afterAll(() => rmSync(directory, { recursive: true }));

test.each([null, 'holdall.example.com'])(
  'accepts HTTPS with linkDomain %p',
  linkDomain => {
    expect(checkConfig({ linkDomain }).status).toBe(0);
  },
);

test.each([
  ['apiUrl', 'http://localhost:8000'],
  ['apiUrl', 'https://api.example.com/'],
  ['linkDomain', 'https://example.com'],
])('refuses %s %p by name', (key, value) => {
  expect(checkConfig({ [key]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(key),
  });
});
