import type { ReactElement } from 'react';
import { mdiClose, mdiMagnify } from '@mdi/js';
import {
  Input,
  SearchField as AriaSearchField,
  type SearchFieldProps as AriaSearchFieldProps,
} from 'react-aria-components';

import { Button } from './Button';
import { Icon } from './Icon';
import styles from './SearchField.module.css';

interface SearchFieldProps extends AriaSearchFieldProps {
  label: string;
  /** For a field in an Autocomplete, whose arrow keys move through the list below it. */
  isCombobox?: boolean;
}

export function SearchField({
  label,
  isCombobox,
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <AriaSearchField {...props} aria-label={label} className={styles.field}>
      <Icon path={mdiMagnify} size={20} />
      <Input
        placeholder={label}
        {...(isCombobox && { role: 'combobox', 'aria-expanded': true })}
      />
      <Button variant="plain" icon={mdiClose} />
    </AriaSearchField>
  );
}
