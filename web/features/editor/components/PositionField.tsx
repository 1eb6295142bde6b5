import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { formatPosition } from '@data/location/formatPosition';
import type { ThingFormValues } from '@data/things/thingForm';
import { Button } from '@web/components/Button';
import textStyles from '@web/theme/text.module.css';

import styles from './ThingEditor.module.css';

/** A position is captured on the phone. Here it can only be cleared. */
export function PositionField(): ReactElement | null {
  const { field } = useController<ThingFormValues, 'geoPoint'>({
    name: 'geoPoint',
  });
  return (
    field.value && (
      <div className={styles.position}>
        <div>
          {field.value.address ?? 'GPS position'}
          <div className={textStyles.caption}>
            {formatPosition(field.value)}
          </div>
        </div>
        <Button
          variant="link"
          aria-label="Clear the GPS position"
          onPress={() => field.onChange(null)}
        >
          Clear
        </Button>
      </div>
    )
  );
}
