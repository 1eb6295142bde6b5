import type { ReactElement, ReactNode } from 'react';
import { Children } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/useTheme';
import type { ColorName } from '@data/design/tokens';

import { ActionRow } from './ActionRow';
import { GroupCaption } from './GroupCaption';
import { LinkRow } from './LinkRow';
import { ListRow } from './ListRow';
import { RetryRow } from './RetryRow';
import { Separator, SEPARATOR_HEIGHT } from './Separator';
import { SwitchRow } from './SwitchRow';

export interface ListGroupProps {
  header?: string;
  footer?: string;
  /** Defaults to `surface`. */
  background?: ColorName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inset group of rows. Without rows it renders nothing. */
export function ListGroup({
  header,
  footer,
  background = 'surface',
  children,
  style,
}: ListGroupProps): ReactElement | null {
  const { colors, radii } = useTheme();
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <View style={style}>
      {header ? <GroupCaption position="header">{header}</GroupCaption> : null}
      <View
        style={[
          styles.surface,
          { backgroundColor: colors[background], borderRadius: radii.group },
        ]}
      >
        <View style={styles.rows}>{children}</View>
      </View>
      {footer ? <GroupCaption position="footer">{footer}</GroupCaption> : null}
    </View>
  );
}

ListGroup.Row = ListRow;
ListGroup.LinkRow = LinkRow;
ListGroup.SwitchRow = SwitchRow;
ListGroup.ActionRow = ActionRow;
ListGroup.RetryRow = RetryRow;
ListGroup.Separator = Separator;

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  // Every row draws a separator on its top edge. This moves the first one out of view.
  rows: { marginTop: -SEPARATOR_HEIGHT },
});
