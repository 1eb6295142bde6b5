import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { mdiChevronDown, mdiClose } from '@mdi/js';
import { Button as AriaButton, ToggleButton } from 'react-aria-components';

import { useCatalog } from '@data/hooks/useInventory';
import { KIND_LABELS, THING_KINDS } from '@data/records/thing';
import { listSpacePaths } from '@data/things/spaceTree';
import { Icon } from '@web/components/Icon';
import { Menu, MenuItem } from '@web/components/Menu';
import { useIsInventoryLoaded } from '@web/features/account/hooks/useIsInventoryLoaded';

import { useListParams } from '../hooks/useListParams';
import styles from './FilterBar.module.css';

interface FilterChipProps {
  label: string;
  /** Null while the filter is off. */
  valueLabel: string | null;
  onClear(): void;
  children: ReactNode;
}

function FilterChip({
  label,
  valueLabel,
  onClear,
  children,
}: FilterChipProps): ReactElement {
  return (
    <div
      className={styles.chip}
      data-selected={valueLabel !== null || undefined}
    >
      <Menu
        trigger={
          <AriaButton>
            <span>
              {valueLabel === null ? label : `${label}: ${valueLabel}`}
            </span>
            {valueLabel === null && <Icon path={mdiChevronDown} size={16} />}
          </AriaButton>
        }
      >
        {children}
      </Menu>
      {valueLabel !== null && (
        <AriaButton
          aria-label={`Clear the ${label} filter`}
          className={styles.clear}
          onPress={onClear}
        >
          <Icon path={mdiClose} size={16} />
        </AriaButton>
      )}
    </div>
  );
}

function Chips(): ReactElement {
  const catalog = useCatalog();
  const [params, updateParams] = useListParams();
  const isLoaded = useIsInventoryLoaded();
  const spaces = useMemo(
    () => (isLoaded ? listSpacePaths(catalog) : []),
    [catalog, isLoaded],
  );
  const ancestor = params.in === null ? undefined : catalog.getThing(params.in);

  return (
    <div className={styles.filters}>
      <FilterChip
        label="Kind"
        valueLabel={params.kind && KIND_LABELS[params.kind]}
        onClear={() => updateParams({ kind: null })}
      >
        {THING_KINDS.map(kind => (
          <MenuItem key={kind} onAction={() => updateParams({ kind })}>
            {KIND_LABELS[kind]}
          </MenuItem>
        ))}
      </FilterChip>
      {(spaces.length > 0 || params.in) && (
        <FilterChip
          label={KIND_LABELS[ancestor?.kind ?? 'space']}
          valueLabel={params.in && (ancestor?.name ?? 'Unknown')}
          onClear={() => updateParams({ in: null })}
        >
          {spaces.map(({ id, path }) => (
            <MenuItem key={id} onAction={() => updateParams({ in: id })}>
              {path}
            </MenuItem>
          ))}
        </FilterChip>
      )}
      <ToggleButton
        className={`${styles.chip} ${styles.toggle}`}
        isSelected={params.tagged}
        onChange={tagged => updateParams({ tagged })}
      >
        Tag linked
      </ToggleButton>
    </div>
  );
}

export const FilterChips = memo(Chips);
