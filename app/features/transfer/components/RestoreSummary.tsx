import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListGroup, type ListGroupProps } from '@app/components/list/ListGroup';
import { Text } from '@app/components/Text';
import { useTheme } from '@app/theme/useTheme';
import {
  OUTCOME_APPEARANCES,
  summarizeRestore,
} from '@data/backup/describeBackup';
import type { RestorePlan } from '@data/backup/planRestore';

import { MissingFilesGroup } from './MissingFilesGroup';

export function RestoreSummary({
  plan,
  ...groupProps
}: { plan: RestorePlan } & Pick<
  ListGroupProps,
  'header' | 'footer'
>): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <>
      <ListGroup {...groupProps}>
        {summarizeRestore(plan).map(({ outcome, counts, thingNames }) => {
          const { title, icon, color } = OUTCOME_APPEARANCES[outcome];
          return (
            <ListGroup.Row
              key={outcome}
              title={title}
              titleWeight="600"
              subtitle={counts}
              subtitleColor="text"
              leading={
                !isLargeText && <IconTile icon={icon} color={color} size={40} />
              }
            >
              {thingNames ? (
                <Text variant="caption" color="textSecondary" numberOfLines={3}>
                  {thingNames}
                </Text>
              ) : null}
            </ListGroup.Row>
          );
        })}
      </ListGroup>
      <MissingFilesGroup files={plan.missingFiles} />
    </>
  );
}
