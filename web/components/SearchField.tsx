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
  /** The key that focuses the field. */
  shortcut?: string;
}

export function SearchField({
  label,
  isCombobox,
  shortcut,
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <AriaSearchField {...props} aria-label={label} className={styles.field}>
      <Icon path={mdiMagnify} size={20} />
      <Input
        placeholder={label}
        aria-keyshortcuts={shortcut}
        {...(isCombobox && { role: 'combobox', 'aria-expanded': true })}
      />
      {shortcut && <kbd aria-hidden>{shortcut}</kbd>}
      <Button variant="plain" icon={mdiClose} />
    </AriaSearchField>
  );
}
