import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { ListRow, type ListRowProps } from '@app/components/list/ListRow';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';

/** A row that opens `url` in the browser. */
export function WebLinkRow({
  url,
  ...rowProps
}: ListRowProps & { url: string }): ReactElement {
  const { links } = useServices();
  const openPage = useAction(
    () => links.openUrl(url),
    'Couldn’t open the page',
  );
  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-in-new" size={18} />}
      onPress={openPage.runAction}
    />
  );
}
