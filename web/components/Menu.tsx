import type { ReactElement, ReactNode } from 'react';
import { mdiCheck } from '@mdi/js';
import clsx from 'clsx';
import {
  Menu as AriaMenu,
  MenuItem as AriaMenuItem,
  type MenuItemProps as AriaMenuItemProps,
  type MenuProps as AriaMenuProps,
  MenuTrigger,
  Popover,
} from 'react-aria-components';

import { Icon } from './Icon';
import styles from './Menu.module.css';

interface MenuProps extends AriaMenuProps<object> {
  /** The Button that opens the menu. */
  trigger: ReactNode;
}

export function Menu({ trigger, ...props }: MenuProps): ReactElement {
  return (
    <MenuTrigger>
      {trigger}
      <Popover className={styles.popover} placement="bottom start" offset={6}>
        <AriaMenu {...props} className={styles.menu} />
      </Popover>
    </MenuTrigger>
  );
}

interface MenuItemProps extends Omit<AriaMenuItemProps, 'children'> {
  icon?: string;
  isDestructive?: boolean;
  children: string;
}

export function MenuItem({
  icon,
  isDestructive,
  children,
  ...props
}: MenuItemProps): ReactElement {
  return (
    <AriaMenuItem
      {...props}
      textValue={children}
      className={clsx(styles.item, isDestructive && styles.destructive)}
    >
      {({ isSelected }) => (
        <>
          {icon && <Icon path={icon} />}
          <span>{children}</span>
          {isSelected && <Icon path={mdiCheck} />}
        </>
      )}
    </AriaMenuItem>
  );
}
