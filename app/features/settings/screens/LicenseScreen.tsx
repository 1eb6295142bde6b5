import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { Text } from '@app/components/Text';
import type { ScreenProps } from '@app/navigation/routes';
import { SPACING } from '@data/design/tokens';

import licenses from '../licenses.generated.json';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { packageName } = route.params;
  return (
    <Screen>
      <ListGroup header={packageName}>
        <Text selectable variant="subtitle" style={styles.text}>
          {licenses.find(({ name }) => name === packageName)?.text}
        </Text>
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACING.lg } });
