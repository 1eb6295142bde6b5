import type { ReactElement } from 'react';

import { ListGroup, type ListGroupProps } from '@app/components/list/ListGroup';
import type { ListRowProps } from '@app/components/list/ListRow';
import { usePagedItems } from '@data/hooks/usePagedItems';

interface PagedGroupProps<Item> extends Pick<
  ListGroupProps,
  'header' | 'footer'
> {
  items: readonly Item[];
  getRowProps(item: Item): ListRowProps;
}

/** A group that shows its first rows and offers the rest. */
export function PagedGroup<Item>({
  items,
  getRowProps,
  ...groupProps
}: PagedGroupProps<Item>): ReactElement {
  const { visibleItems, moreLabel, showMore } = usePagedItems(items);
  return (
    <ListGroup {...groupProps}>
      {visibleItems.map((item, index) => (
        <ListGroup.Row key={index} {...getRowProps(item)} />
      ))}
      {moreLabel && (
        <ListGroup.ActionRow title={moreLabel} onPress={showMore} />
      )}
    </ListGroup>
  );
}
