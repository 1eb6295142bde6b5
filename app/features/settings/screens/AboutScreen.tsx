import type { ReactElement } from 'react';

import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { type Credit, MAP_CREDITS } from '@data/map/credits';

import { AppSignature } from '../components/AppSignature';
import { WebLinkRow } from '../components/WebLinkRow';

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
  const { apiUrl } = useServices().config;
  return (
    <Screen>
      <AppSignature logoSize={80} />
      <ListGroup footer="Without an account, your inventory stays on this device.">
        <WebLinkRow title="Privacy policy" url={`${apiUrl}/privacy`} />
        <WebLinkRow title="Terms of use" url={`${apiUrl}/terms`} />
      </ListGroup>
      <ListGroup header="Credits">
        {CREDITS.map(({ name, description, license, url }) => (
          <WebLinkRow
            key={url}
            title={name}
            subtitle={`${description} · ${license}`}
            url={url}
          />
        ))}
        <ListGroup.LinkRow
          title="Open-source licenses"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
