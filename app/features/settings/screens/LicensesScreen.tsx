import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';

import licenses from '../licenses.generated.json';

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  return (
    <Screen>
      <ListGroup header="Holdall is built with this software">
        {licenses.map(({ name, license }) => (
          <ListGroup.LinkRow
            key={name}
            // A zero-width space lets a line break after the package's scope.
            title={name.replace('/', '/\u200b')}
            subtitle={license}
            onPress={() =>
              navigation.navigate('License', { packageName: name })
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
