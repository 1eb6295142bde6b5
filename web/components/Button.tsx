import type { ReactElement, ReactNode } from 'react';
import clsx from 'clsx';
import {
  Button as AriaButton,
  type ButtonProps as AriaButtonProps,
} from 'react-aria-components';

import styles from './Button.module.css';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

export type ButtonVariant =
  'primary' | 'tonal' | 'neutral' | 'danger' | 'plain' | 'link';

interface ButtonProps extends Omit<AriaButtonProps, 'children' | 'className'> {
  variant?: ButtonVariant;
  /** A path from @mdi/js. A button without children needs an `aria-label`, which is also its tooltip. */
  icon?: string;
  className?: string;
  children?: ReactNode;
}

export function Button({
  variant = 'neutral',
  icon,
  className,
  isPending,
  children,
  ...props
}: ButtonProps): ReactElement {
  return (
    <AriaButton
      {...props}
      // React Aria's own isPending leaves an unlabelled image in the page when the button unmounts.
      {...(isPending && {
        'aria-disabled': true,
        type: 'button',
        onPress: undefined,
      })}

      render={domProps => (
        <button
          {...domProps}
          title={children ? undefined : domProps['aria-label']}
        />
      )}
      className={clsx(
        styles.button,
        styles[variant],
        !children && styles.iconOnly,
        className,
      )}
    >
      {isPending ? (
        <Spinner />
      ) : (
        icon && <Icon path={icon} size={children ? 18 : 20} />
      )}
      {children}
    </AriaButton>
  );
}
