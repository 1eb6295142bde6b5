import type { ReactElement } from 'react';

import { useTheme } from '@app/theme/useTheme';

import { IconButton } from '../IconButton';

interface TitleAddButtonProps {
  label: string;
  onPress(): void;
}

/** The plus button beside a LargeTitle. */
export function TitleAddButton(props: TitleAddButtonProps): ReactElement {
  const { isAndroid } = useTheme();
  return (
    <IconButton
      {...props}
      icon="plus"
      color="accent"
      background={isAndroid ? 'accentSoft' : 'surface'}
    />
  );
}
