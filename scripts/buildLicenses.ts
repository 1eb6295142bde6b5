/** Writes the licences that About lists. Run `npm run build:licenses` after a dependency changes. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = 'app/features/settings/licenses.generated.json';

interface License {
  name: string;
  license: string;
  text: string;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^#+ /gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicense(name: string): License {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8'))
    : `Released under the ${license} licence.`;
  return { name, license, text };
}

const licenses = [
  ...Object.keys(packageJson.dependencies).map(readLicense),
  {
    name: 'Fluent Emoji',
    license: 'MIT',
    text: readFileSync(
      path.join(PROJECT_DIRECTORY, 'app/assets/pictures/LICENSE.md'),
      'utf8',
    )
      .replace(/^.*(?=MIT License)/s, '')
      .trim(),
  },
];
writeFileSync(
  path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
