import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { Hero } from '@app/components/Hero';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { Screen } from '@app/components/screen/Screen';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

const BENEFITS = [
  {
    title: 'A private copy',
    subtitle: 'Safe if this phone is lost',
    icon: 'shield-lock-outline',
    color: 'teal',
  },
  {
    title: 'On all your devices',
    subtitle: 'Changes sync by themselves',
    icon: 'cellphone-link',
    color: 'blue',
  },
  {
    title: 'The web app',
    subtitle: 'Browse and edit on a big screen',
    icon: 'web',
    color: 'purple',
  },
] as const;

/** Account & Sync for a user who is not signed in. */
export function SignInOffer(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      }
    >
      <Hero
        icon="cloud-sync-outline"
        color="accent"
        title="Back up your Things"
        message="A free account needs only an email."
      />
      <ListGroup footer="The Things on this device join your account.">
        {BENEFITS.map(({ title, subtitle, icon, color }) => (
          <ListGroup.Row
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} color={color} size={40} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
