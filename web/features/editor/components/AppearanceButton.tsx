import { type ReactElement, useState } from 'react';
import capitalize from 'lodash/capitalize';
import {
  Autocomplete,
  Button as AriaButton,
  ListBox,
  ListBoxItem,
  Radio,
  RadioGroup,
} from 'react-aria-components';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  getThingAppearance,
  searchThingIcons,
  type ThingAppearance,
  type ThingIconName,
} from '@data/design/thingIcons';
import { THING_COLORS, type ThingColor } from '@data/records/thing';
import type { ThingFormValues } from '@data/things/thingForm';
import { describeNoMatches } from '@data/things/thingNotices';
import { Dialog } from '@web/components/dialog/Dialog';
import {
  useCloseDialog,
  useOpenDialog,
} from '@web/components/dialog/useDialog';
import { Picture } from '@web/components/Picture';
import { SearchField } from '@web/components/SearchField';
import textStyles from '@web/theme/text.module.css';

import styles from './AppearanceButton.module.css';

interface AppearanceDialogProps {
  initialAppearance: ThingAppearance;
  onDone(appearance: ThingAppearance): void;
}

function scrollToCenter(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

function AppearanceDialog({
  initialAppearance,
  onDone,
}: AppearanceDialogProps): ReactElement {
  const closeDialog = useCloseDialog();
  const [icon, setIcon] = useState(initialAppearance.icon);
  const [color, setColor] = useState(initialAppearance.color);
  const [query, setQuery] = useState('');

  function confirmAppearance(): void {
    onDone({ icon, color });
    closeDialog();
  }

  return (
    <Dialog
      title="Icon and color"
      confirm={{ label: 'Done', onPress: confirmAppearance }}
    >
      <RadioGroup
        aria-label="Color"
        orientation="horizontal"
        className={styles.colors}
        value={color}
        onChange={value => setColor(value as ThingColor)}
      >
        {THING_COLORS.map(option => (
          <Radio
            key={option}
            value={option}
            aria-label={capitalize(option)}
            className={styles.option}
          >
            <Picture
              photo={null}
              appearance={{ icon, color: option }}
              size={38}
            />
          </Radio>
        ))}
      </RadioGroup>
      <Autocomplete inputValue={query} onInputChange={setQuery}>
        <SearchField label="Search icons" isCombobox />
        <ListBox
          aria-label="Icons"
          layout="grid"
          className={styles.icons}
          selectionMode="single"
          disallowEmptySelection
          selectedKeys={[icon]}
          onSelectionChange={([key]) => setIcon(key as ThingIconName)}
          renderEmptyState={() => (
            <p className={textStyles.secondary}>
              {describeNoMatches(query).title}
            </p>
          )}
        >
          {searchThingIcons(query).map(({ name, label }) => (
            <ListBoxItem
              key={name}
              id={name}
              ref={name === initialAppearance.icon ? scrollToCenter : undefined}
              aria-label={label}
              textValue={label}
              className={styles.option}
            >
              <Picture
                photo={null}
                appearance={{ icon: name, color }}
                size={38}
              />
            </ListBoxItem>
          ))}
        </ListBox>
      </Autocomplete>
    </Dialog>
  );
}

export function AppearanceButton(): ReactElement {
  const openDialog = useOpenDialog();
  const { control, setValue } = useFormContext<ThingFormValues>();
  const [kind, icon, color] = useWatch({
    control,
    name: ['kind', 'icon', 'color'],
  });
  const appearance = getThingAppearance({ kind, icon, color });

  function setAppearance(chosen: ThingAppearance): void {
    setValue('icon', chosen.icon, { shouldDirty: true });
    setValue('color', chosen.color, { shouldDirty: true });
  }

  return (
    <AriaButton
      aria-label="Icon and color"
      className={styles.button}
      onPress={() =>
        openDialog(
          <AppearanceDialog
            initialAppearance={appearance}
            onDone={setAppearance}
          />,
        )
      }
    >
      <Picture photo={null} appearance={appearance} size={64} />
    </AriaButton>
  );
}
