import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components/Text';
import { ThingNotices } from '@app/features/account/components/notices/ThingNotices';
import { OverdueBanners } from '@app/features/maintenance/components/OverdueBanners';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';
import { useCatalog } from '@data/hooks/useInventory';
import { KIND_LABELS, type Thing } from '@data/records/thing';
import { describeContents, joinPhrases } from '@data/things/describeThing';

import { Breadcrumb } from './Breadcrumb';
import { DetailsGroup } from './DetailsGroup';
import { FactsCard } from './FactsCard';

/** A longer description gets a row of its own. */
const MAX_SUBTITLE_DESCRIPTION_LENGTH = 80;

/** A longer name gets a smaller heading, so that it does not fill the screen. */
const MAX_TITLE_NAME_LENGTH = 48;

/** The sections above the Contains list. */
export function DetailOverview({ thing }: { thing: Thing }): ReactElement {
  const catalog = useCatalog();
  const { locale } = useServices();
  const isDescriptionInSubtitle =
    thing.kind === 'item' &&
    (thing.description ?? '').length <= MAX_SUBTITLE_DESCRIPTION_LENGTH;

  return (
    <View style={styles.sections}>
      <View style={styles.heading}>
        <Text
          selectable
          role="heading"
          variant={
            thing.name.length > MAX_TITLE_NAME_LENGTH ? 'section' : 'title'
          }
          style={styles.name}
        >
          {thing.name}
        </Text>
        <Text variant="cardName" weight="400" color="textSecondary">
          {joinPhrases([
            KIND_LABELS[thing.kind],
            isDescriptionInSubtitle && thing.description,
            thing.kind !== 'item' &&
              describeContents(catalog, thing.id, locale),
          ])}
        </Text>
      </View>
      <Breadcrumb thingId={thing.id} />
      <ThingNotices thingId={thing.id} />
      <OverdueBanners thingId={thing.id} />
      <FactsCard thing={thing} />
      <DetailsGroup
        thing={thing}
        hasDescriptionRow={!isDescriptionInSubtitle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md, paddingHorizontal: SPACING.lg, marginTop: -6 },
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
  name: { letterSpacing: -0.4 },
});
