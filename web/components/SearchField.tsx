import { mdiClose, mdiMagnify } from '@mdi/js';
import type { ReactElement } from 'react';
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
}

export function SearchField({
  label,
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <AriaSearchField {...props} aria-label={label} className={styles.field}>
      <Icon path={mdiMagnify} size={20} />
      <Input placeholder={label} />
      <Button variant="plain" icon={mdiClose} />
    </AriaSearchField>
  );
}
