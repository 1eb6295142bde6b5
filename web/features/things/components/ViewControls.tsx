import { memo, type ReactElement } from 'react';
import { mdiFormatListBulleted, mdiSwapVertical, mdiViewGrid } from '@mdi/js';

import { Button } from '@web/components/Button';
import { Menu, MenuItem } from '@web/components/Menu';
import { SegmentedControl } from '@web/components/SegmentedControl';

import { useListParams } from '../hooks/useListParams';
import {
  getNextSort,
  SORT_COLUMN_LABELS,
  type SortColumn,
} from '../listParams';

function Controls(): ReactElement {
  const [params, updateParams] = useListParams();
  return (
    <>
      <Menu
        trigger={
          <Button variant="plain" icon={mdiSwapVertical} aria-label="Sort" />
        }
        selectionMode="single"
        selectedKeys={[params.sort]}
      >
        {Object.entries(SORT_COLUMN_LABELS).map(([column, label]) => (
          <MenuItem
            key={column}
            id={column}
            onAction={() =>
              updateParams(getNextSort(params, column as SortColumn))
            }
          >
            {label}
          </MenuItem>
        ))}
      </Menu>
      <SegmentedControl
        label="View"
        options={[
          { value: 'cards', label: 'Cards', icon: mdiViewGrid },
          { value: 'table', label: 'Table', icon: mdiFormatListBulleted },
        ]}
        value={params.view}
        onChange={view => updateParams({ view })}
      />
    </>
  );
}

export const ViewControls = memo(Controls);
