import type { ReactElement } from 'react';

import { useTheme } from '@app/theme/useTheme';

import { Button } from '../Button';
import type { ActionRowProps } from '../list/ActionRow';
import { ActionRow } from '../list/ActionRow';

/** An action among a FormGroup's fields: a row on iOS, and a button on Android. */
export function FormAction(props: ActionRowProps): ReactElement {
  const { isAndroid } = useTheme();
  const { title, isDestructive, ...buttonProps } = props;
  return isAndroid ? (
    <Button
      {...buttonProps}
      label={title}
      size="medium"
      variant={isDestructive ? 'danger' : 'tonal'}
    />
  ) : (
    <ActionRow {...props} />
  );
}
