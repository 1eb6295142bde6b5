// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from '@app/App';
import { createNativeServices } from '@app/native/createNativeServices';

import { apiUrl, linkDomain, name } from './app.json';

const services = createNativeServices({ apiUrl, linkDomain });

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
