import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@app/App';
import { StackLayoutContext } from '@app/navigation/StackLayout';
import { ThemeOverridesContext } from '@app/theme/ThemeProvider';
import type { FakeDialogs } from '@dev/fakes/FakeDialogs';
import { DialogHost } from '@dev/fakes/views/DialogHost';

import type { PreviewOptions } from '../options';
import { SAFE_AREA_INSETS } from './insets';
import { renderStack } from './StackView';
import { SystemBars } from './SystemBars';

interface PhoneProps extends ComponentProps<typeof App> {
  options: PreviewOptions;
  dialogs: FakeDialogs;
}

/** The app inside what a phone's system provides: insets, bars, stacks and dialogs. */
export function Phone({
  options,
  dialogs,
  ...appProps
}: PhoneProps): ReactElement {
  const { platform, fontScale } = options;
  const browserScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = options.scheme ?? browserScheme;
  const overrides = useMemo(
    () => ({ colorScheme, fontScale }),
    [colorScheme, fontScale],
  );
  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS[platform]}>
      <ThemeOverridesContext value={overrides}>
        <StackLayoutContext value={renderStack}>
          <App {...appProps} />
        </StackLayoutContext>
      </ThemeOverridesContext>
      <DialogHost
        dialogs={dialogs}
        platform={platform}
        colorScheme={colorScheme}
      />
      <SystemBars platform={platform} colorScheme={colorScheme} />
    </SafeAreaInsetsContext>
  );
}
