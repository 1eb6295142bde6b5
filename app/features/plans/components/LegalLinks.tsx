import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@app/components/TextLink';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { SPACING } from '@data/design/tokens';

export function LegalLinks(): ReactElement {
  const { config, links } = useServices();
  const openPage = useAction((path: string) =>
    links.openUrl(config.apiUrl + path),
  );
  return (
    <View style={styles.links}>
      <TextLink label="Terms" onPress={() => openPage.runAction('/terms')} />
      <TextLink
        label="Privacy"
        onPress={() => openPage.runAction('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxxl },
});
