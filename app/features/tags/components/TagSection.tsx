import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { SectionHeader } from '@app/components/SectionHeader';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useAction } from '@app/hooks/useAction';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';
import { useInventory } from '@data/hooks/useInventory';
import type { Thing } from '@data/records/thing';
import { unlinkTag } from '@data/tags/tagLinks';
import { useTagLink } from '@data/tags/useTagLink';
import { formatDate, toCalendarDate } from '@data/values/calendarDate';

export function TagSection({
  thing,
}: {
  thing: Pick<Thing, 'id' | 'name'>;
}): ReactElement {
  const navigation = useAppNavigation();
  const inventory = useInventory();
  const { dialogs, locale } = useServices();
  const { data: link, isError, refetch } = useTagLink(thing.id);

  const confirmUnlink = useAction(async () => {
    const choice = await dialogs.showActionSheet({
      title: 'Unlink this tag?',
      message: `Scan will no longer find “${thing.name}” by it. You can link the tag to any Thing again.`,
      actions: [{ id: 'unlink', label: 'Unlink tag', isDestructive: true }],
    });
    if (choice === 'unlink') {
      await unlinkTag(inventory, thing.id);
    }
  }, 'Couldn’t unlink the tag');

  return (
    <>
      <SectionHeader title="Tag" />
      <ListGroup>
        {link && (
          <Touchable
            feedback="highlight"
            aria-label="Tag linked · Unlink"
            onPress={() => confirmUnlink.runAction()}
            style={styles.row}
          >
            <IconTile icon="tag-outline" color="accent" size={32} />
            <View style={styles.texts}>
              <Text weight="500">
                Tag linked ·{' '}
                <Text weight="600" color="accent">
                  Unlink
                </Text>
              </Text>
              <Text variant="caption" color="textSecondary">
                Since{' '}
                {formatDate(toCalendarDate(link.linkedAt), locale, {
                  month: 'short',
                  year: 'numeric',
                })}
              </Text>
            </View>
          </Touchable>
        )}
        {link === null && (
          <ListGroup.LinkRow
            title="Link tag"
            titleColor="accent"
            titleWeight="600"
            subtitle="Open this Thing by touching an NFC tag"
            accessibilityLabel="Link tag"
            leading={
              <IconTile icon="tag-plus-outline" color="accent" size={32} />
            }
            onPress={() =>
              navigation.navigate('LinkTag', { thingId: thing.id })
            }
          />
        )}
        {isError && <ListGroup.RetryRow subject="the tag" onRetry={refetch} />}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
