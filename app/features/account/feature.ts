import type { Feature } from '@app/navigation/Feature';

import { AccountProvider } from './components/AccountProvider';
import { AccountScreen } from './screens/AccountScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { FreeUpSpaceScreen } from './screens/FreeUpSpaceScreen';
import { SignInScreen } from './screens/SignInScreen';

export const accountFeature: Feature = {
  Provider: AccountProvider,
  screens: [
    { name: 'SignIn', component: SignInScreen, presentation: 'modal' },
    {
      name: 'Account',
      component: AccountScreen,
      presentation: 'push',
      options: { title: 'Account & Sync' },
    },
    {
      name: 'FreeUpSpace',
      component: FreeUpSpaceScreen,
      presentation: 'push',
      options: { title: 'Free up space' },
    },
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      presentation: 'modal',
    },
  ],
};
