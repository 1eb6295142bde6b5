import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@app/components/Text';

export function DrawnCaption({
  name,
  detail,
}: {
  name: string;
  detail: string;
}): ReactElement {
  return (
    <View>
      <Text variant="cardName" allowFontScaling={false}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false}>
        {detail}
      </Text>
    </View>
  );
}
