import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';

import { GroupCaption } from '../list/GroupCaption';
import type { ListGroupProps } from '../list/ListGroup';
import { ListGroup } from '../list/ListGroup';
import { Text } from '../Text';

/** Related fields: an inset group on iOS, and a column of outlined fields on Android. */
export function FormGroup(props: ListGroupProps): ReactElement {
  const { isAndroid } = useTheme();
  if (!isAndroid) {
    return <ListGroup {...props} />;
  }
  const { header, footer, children, style } = props;
  return (
    <View style={style}>
      {header ? (
        <Text
          role="heading"
          variant="chip"
          color="accent"
          style={styles.header}
        >
          {header}
        </Text>
      ) : null}
      <View style={styles.fields}>{children}</View>
      {footer ? <GroupCaption position="footer">{footer}</GroupCaption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  fields: { gap: SPACING.md },
});
