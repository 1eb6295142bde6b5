import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { useAction } from '@app/hooks/useAction';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { type Credit, MAP_CREDITS } from '@data/map/credits';

import { AppSignature } from '../components/AppSignature';

const CREDITS: Credit[] = [
  ...MAP_CREDITS,
  {
    name: 'Fluent Emoji',
    description: 'Illustrations, © Microsoft Corporation',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  {
    name: 'Material Design Icons',
    description: 'Icons by Pictogrammers',
    license: 'Apache 2.0',
    url: 'https://pictogrammers.com/library/mdi/',
  },
];

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { config, links } = useServices();
  const openUrl = useAction(
    (url: string) => links.openUrl(url),
    'Couldn’t open the page',
  );

  function renderWebRow(
    title: string,
    url: string,
    subtitle?: string,
  ): ReactElement {
    return (
      <ListGroup.Row
        key={url}
        role="link"
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="open-in-new" size={18} />}
        onPress={() => openUrl.runAction(url)}
      />
    );
  }

  return (
    <Screen>
      <AppSignature logoSize={80} />
      <ListGroup footer="Without an account, your inventory stays on this device.">
        {renderWebRow('Privacy policy', `${config.apiUrl}/privacy`)}
        {renderWebRow('Terms of use', `${config.apiUrl}/terms`)}
      </ListGroup>
      <ListGroup header="Credits">
        {CREDITS.map(({ name, description, license, url }) =>
          renderWebRow(name, url, `${description} · ${license}`),
        )}
        <ListGroup.LinkRow
          title="Open-source licenses"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
