import type { ReactElement } from 'react';
import { mdiTagOutline } from '@mdi/js';

import { useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import type { Thing } from '@data/records/thing';
import { listFacts } from '@data/things/thingFacts';
import { Icon } from '@web/components/Icon';
import textStyles from '@web/theme/text.module.css';

import styles from './ThingDetail.module.css';

export function FactList({
  thing,
  hasTag,
}: {
  thing: Thing;
  hasTag: boolean;
}): ReactElement {
  const { locale } = useInventory();
  const today = useToday();
  const facts = [
    ...listFacts(thing, today, locale),
    { label: 'Serial', value: thing.serial },
    { label: 'Place name', value: thing.placeName },
    ...thing.details,
  ].filter(({ value }) => value !== null);

  return (
    <dl>
      {facts.map(({ label, value }, index) => (
        <div key={index} className={styles.fact}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
      <div className={styles.fact}>
        <dt>Tag</dt>
        {hasTag ? (
          <dd>
            <Icon path={mdiTagOutline} size={16} />
            Tag linked
          </dd>
        ) : (
          <dd className={textStyles.secondary}>Link one with your phone</dd>
        )}
      </div>
    </dl>
  );
}
