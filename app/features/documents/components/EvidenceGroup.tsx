import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@app/components/Badge';
import { FormGroup } from '@app/components/form/FormGroup';
import type { IconName } from '@app/components/Icon';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useTheme } from '@app/theme/useTheme';
import {
  EVIDENCE_KINDS,
  type EvidenceKind,
  listItemsWithout,
} from '@data/documents/report/missingEvidence';
import type { Report } from '@data/documents/report/readReport';
import type { DocumentScope } from '@data/documents/scope';
import { formatCount } from '@data/values/formatCount';
import { formatNames } from '@data/values/formatNames';

const NAMED_THING_COUNT = 3;

const ICONS: Record<EvidenceKind, IconName> = {
  photo: 'camera-outline',
  value: 'cash',
  receipt: 'receipt-text-outline',
};

interface EvidenceGroupProps {
  report: Report;
  scope: DocumentScope;
}

/** Shows which Things lack a photo, a value or a receipt. */
export function EvidenceGroup({
  report,
  scope,
}: EvidenceGroupProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors, radii, isAndroid } = useTheme();
  return (
    <FormGroup header="What an insurer looks for">
      <ListGroup
        style={
          isAndroid && [
            styles.outline,
            { borderColor: colors.separator, borderRadius: radii.group },
          ]
        }
      >
        {EVIDENCE_KINDS.map(kind => {
          const items = listItemsWithout(report, kind);
          return items.length === 0 ? (
            <ListGroup.Row
              key={kind}
              title={`Every Thing has a ${kind}`}
              leading={<IconTile icon="check" color="accent" size={32} />}
            />
          ) : (
            <ListGroup.LinkRow
              key={kind}
              title={`No ${kind}`}
              subtitle={formatNames(
                items.map(({ name }) => name),
                NAMED_THING_COUNT,
              )}
              numberOfLines={2}
              accessibilityLabel={`No ${kind}, ${formatCount(items.length, 'Thing')}`}
              leading={<IconTile icon={ICONS[kind]} color="yellow" size={32} />}
              trailing={<Badge label={String(items.length)} tone="warning" />}
              onPress={() =>
                navigation.navigate('MissingEvidence', { scope, kind })
              }
            />
          );
        })}
      </ListGroup>
    </FormGroup>
  );
}

// An Android form's background is the color of a group's surface.
const styles = StyleSheet.create({ outline: { borderWidth: 1 } });
