import type { ReactElement } from 'react';

import type { FakeTag } from '@dev/fakes/FakeNfc';
import { getSampleThingId } from '@dev/sample/addHousehold';

import type { PreviewControls } from '../PreviewControls';
import { Section, Select } from './controls';

const SAMPLE_URL = `holdall://thing/${getSampleThingId('Film camera')}`;

/** A write changes these objects, so a tag keeps its content across the app's restarts. */
const WRITABLE_TAG: FakeTag = { uid: '04B00000000001', uris: [] };

const TAGS: Record<string, FakeTag> = {
  Blank: WRITABLE_TAG,
  'Film camera’s': { uid: '04A1B2C3D4E583', uris: [SAMPLE_URL] },
  Foreign: { uid: '04B00000000002', uris: ['https://example.com/'] },
  'Read-only': { uid: '04B00000000003', uris: [], writeError: 'notWritable' },
  'Too small': { uid: '04B00000000004', uris: [], writeError: 'tooSmall' },
  'Pulled away': { uid: '04B00000000005', uris: [], writeError: 'tagLost' },
};

interface TagPanelProps {
  phone: PreviewControls;
  onColdStart(link: string): void;
}

export function TagPanel({
  phone: { nfc, camera },
  onColdStart,
}: TagPanelProps): ReactElement {
  const [writtenUrl] = WRITABLE_TAG.uris;
  const url = writtenUrl ?? SAMPLE_URL;
  return (
    <Section title="Tags and labels">
      <Select
        label="NFC"
        value={nfc.availability}
        labels={{
          available: 'On',
          disabled: 'Switched off',
          unavailable: 'Not available',
        }}
        onChange={availability => (nfc.availability = availability)}
      />
      <p>
        {nfc.isWaiting
          ? 'The app is waiting. Hold a tag to the phone:'
          : 'Hold a tag to the phone:'}
      </p>
      <div className="buttons">
        {Object.entries(TAGS).map(([name, tag]) => (
          <button key={name} onClick={() => nfc.presentTag(tag)}>
            {tag === WRITABLE_TAG && writtenUrl ? 'Written' : name}
          </button>
        ))}
      </div>
      <p>
        With the link of{' '}
        {writtenUrl ? 'the written tag' : 'the sample Film camera'}:
      </p>
      <div className="buttons">
        <button onClick={() => camera.showCode(url)}>Show a QR label</button>
        <button onClick={() => onColdStart(url)}>Open the closed app</button>
      </div>
    </Section>
  );
}
