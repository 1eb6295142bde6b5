import type { ReactElement } from 'react';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useFieldArray } from 'react-hook-form';

import { LIMITS } from '@data/records/limits';
import type { ThingFormValues } from '@data/things/thingForm';
import { Button } from '@web/components/Button';
import fieldStyles from '@web/components/form/fields.module.css';
import { TextField } from '@web/components/form/TextField';

import styles from './ThingEditor.module.css';

export function DetailsField(): ReactElement {
  const { fields, append, remove } = useFieldArray<ThingFormValues>({
    name: 'details',
  });
  return (
    <div role="group" aria-label="Details" className={fieldStyles.field}>
      {fields.length > 0 && <span className={fieldStyles.label}>Details</span>}
      {fields.map(({ id }, index) => (
        <div key={id} className={styles.detail}>
          <TextField
            name={`details.${index}.label`}
            label={`Label of detail ${index + 1}`}
            placeholder="Label"
            isLabelHidden
          />
          <TextField
            name={`details.${index}.value`}
            label={`Value of detail ${index + 1}`}
            placeholder="Value"
            isLabelHidden
          />
          <Button
            variant="plain"
            icon={mdiClose}
            aria-label={`Remove detail ${index + 1}`}
            onPress={() => remove(index)}
          />
        </div>
      ))}
      <Button
        variant="link"
        icon={mdiPlus}
        className={styles.addDetail}
        isDisabled={fields.length >= LIMITS.detailCount}
        onPress={() => append({ label: '', value: '' })}
      >
        Add detail
      </Button>
    </div>
  );
}
