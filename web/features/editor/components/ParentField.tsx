import type { ReactElement } from 'react';
import { mdiChevronRight } from '@mdi/js';
import clsx from 'clsx';
import { useController, useFormContext } from 'react-hook-form';

import { useCatalog } from '@data/hooks/useInventory';
import type { ThingFormValues } from '@data/things/thingForm';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Field } from '@web/components/form/Field';
import { Icon } from '@web/components/Icon';
import { ParentDialog } from '@web/features/move/ParentDialog';
import textStyles from '@web/theme/text.module.css';

import styles from './ThingEditor.module.css';

export function ParentField({ thingId }: { thingId: string }): ReactElement {
  const openDialog = useOpenDialog();
  const { control, getValues } = useFormContext<ThingFormValues>();
  const { field } = useController({ control, name: 'parentId' });
  const path = useCatalog().formatPath(field.value) || 'Top level';

  function chooseParent(): void {
    const thing = {
      id: thingId,
      kind: getValues('kind'),
      parentId: field.value,
    };
    openDialog(
      <ParentDialog
        title="Put it inside"
        movedThings={[thing]}
        onChoose={field.onChange}
      />,
    );
  }

  return (
    <Field label="Inside">
      {({ id, className }) => (
        <button
          type="button"
          id={id}
          aria-label={`Inside: ${path}`}
          className={clsx(className, styles.parent)}
          onClick={chooseParent}
        >
          <span className={textStyles.truncated}>{path}</span>
          <Icon path={mdiChevronRight} />
        </button>
      )}
    </Field>
  );
}
