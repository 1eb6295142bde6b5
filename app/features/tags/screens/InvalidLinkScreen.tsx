import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';

export function InvalidLinkScreen({
  navigation,
}: ScreenProps<'InvalidLink'>): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        iconColor="gray"
        title="This link doesn’t work"
        message="It doesn’t point to a Thing. If it came from a tag or a label, link the tag again or print a new label."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
