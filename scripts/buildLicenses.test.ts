import licenses from '@app/features/settings/licenses.generated.json';

import { dependencies } from '../package.json';

test('About lists a license for each dependency (npm run build:licenses)', () => {
  const listedNames = licenses.map(({ name }) => name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual([]);
});
