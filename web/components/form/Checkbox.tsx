import type { ReactElement, ReactNode } from 'react';
import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiMinusBox,
} from '@mdi/js';
import {
  Checkbox as AriaCheckbox,
  type CheckboxProps as AriaCheckboxProps,
} from 'react-aria-components';

import { Icon } from '../Icon';
import styles from './Checkbox.module.css';

export function Checkbox({
  children,
  ...props
}: Omit<AriaCheckboxProps, 'children'> & {
  children?: ReactNode;
}): ReactElement {
  const icon = props.isSelected ? mdiCheckboxMarked : mdiCheckboxBlankOutline;
  return (
    <AriaCheckbox {...props} className={styles.checkbox}>
      <Icon path={props.isIndeterminate ? mdiMinusBox : icon} size={20} />
      {children}
    </AriaCheckbox>
  );
}
