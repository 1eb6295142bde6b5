import type { ReactElement } from 'react';
import {
  mdiFileDocumentOutline,
  mdiKeyboardOutline,
  mdiOpenInNew,
  mdiShieldLockOutline,
} from '@mdi/js';

import { MAP_CREDITS } from '@data/map/credits';
import { Icon } from '@web/components/Icon';
import { Section, SectionRow } from '@web/components/Section';

export function AboutSection(): ReactElement {
  return (
    <Section
      title="About"
      footer={
        <>
          Map data:{' '}
          {MAP_CREDITS.map(({ name, license, url }) => (
            <span key={name}>
              <a href={url} target="_blank" rel="noreferrer">
                {name}
              </a>{' '}
              ({license}).{' '}
            </span>
          ))}
          Icons: Material Design Icons (Apache-2.0). Typeface: Inter (OFL-1.1).
        </>
      }
    >
      <SectionRow
        icon={mdiKeyboardOutline}
        title="Keyboard"
        description={
          <>
            <kbd>/</kbd> searches. In a list, the arrow keys move,{' '}
            <kbd>Enter</kbd> opens and <kbd>Space</kbd> selects. <kbd>Esc</kbd>{' '}
            closes.
          </>
        }
      />
      <SectionRow
        icon={mdiFileDocumentOutline}
        title={
          <a href="/terms" target="_blank">
            Terms of use
          </a>
        }
      >
        <Icon path={mdiOpenInNew} label="Opens in a new tab" />
      </SectionRow>
      <SectionRow
        icon={mdiShieldLockOutline}
        title={
          <a href="/privacy" target="_blank">
            Privacy policy
          </a>
        }
      >
        <Icon path={mdiOpenInNew} label="Opens in a new tab" />
      </SectionRow>
    </Section>
  );
}
