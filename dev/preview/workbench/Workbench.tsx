import { type ReactElement, useEffect, useRef, useState } from 'react';

import { getApiUrl } from '../apiUrl';
import { formatOptions, parseOptions, type PreviewOptions } from '../options';
import type { PreviewControls } from '../PreviewControls';
import { AccountPanel } from './AccountPanel';
import { Choice, Section } from './controls';
import { DevicePanel } from './DevicePanel';
import { TagPanel } from './TagPanel';

/** The fakes' state changes inside the phone, so the panel reads it again at this interval. */
const REFRESH_INTERVAL_MS = 300;

const BROWSER_SCHEME = window.matchMedia('(prefers-color-scheme: dark)').matches
  ? 'dark'
  : 'light';

export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [options, setOptions] = useState(() =>
    parseOptions(window.location.search),
  );
  const [launchCount, setLaunchCount] = useState(0);
  const [phone, setPhone] = useState<PreviewControls>();
  const scheme = options.scheme ?? BROWSER_SCHEME;

  function refreshPanels(): void {
    const controls = frameRef.current?.contentWindow?.preview;
    setPhone(controls && { ...controls });
  }

  useEffect(() => {
    const timer = setInterval(refreshPanels, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  /** `sample`, `onboarded` and `link` apply to one launch, so the address omits them. */
  function relaunchPhone(changes: Partial<PreviewOptions> = {}): void {
    const oneTimeOptions = { sample: false, onboarded: false, link: undefined };
    const nextOptions = { ...options, ...oneTimeOptions, ...changes };
    window.history.replaceState(
      null,
      '',
      formatOptions({ ...nextOptions, ...oneTimeOptions }),
    );
    setOptions(nextOptions);
    setLaunchCount(launchCount + 1);
  }

  async function resetPhone(): Promise<void> {
    await phone?.eraseDevice();
    relaunchPhone();
  }

  return (
    <main className="workbench" style={{ colorScheme: scheme }}>
      <div className="device" data-platform={options.platform}>
        <iframe
          key={launchCount}
          ref={frameRef}
          title="Holdall"
          width={options.width}
          src={formatOptions(options)}
        />
      </div>
      <aside
        className="panel"
        aria-label="Preview controls"
        onClick={refreshPanels}
        onChange={refreshPanels}
      >
        <header>
          <h1>Holdall preview</h1>
          <p>The real app, on a simulated phone.</p>
        </header>
        <Section title="Phone">
          <Choice
            label="Platform"
            value={options.platform}
            labels={{ ios: 'iOS', android: 'Android' }}
            onChange={platform => relaunchPhone({ platform })}
          />
          <Choice
            label="Appearance"
            value={scheme}
            labels={{ light: 'Light', dark: 'Dark' }}
            onChange={value => relaunchPhone({ scheme: value })}
          />
          <Choice
            label="Text size"
            value={String(options.fontScale)}
            labels={{ 1: '100%', 2: '200%' }}
            onChange={value => relaunchPhone({ fontScale: Number(value) })}
          />
          <Choice
            label="Width"
            value={String(options.width)}
            labels={{ 320: '320', 390: '390', 430: '430' }}
            onChange={value => relaunchPhone({ width: Number(value) })}
          />
          <div className="buttons">
            <button
              className="primary"
              onClick={() => relaunchPhone({ sample: true })}
            >
              Load sample household
            </button>
            <button onClick={() => relaunchPhone()}>Restart</button>
            <button onClick={resetPhone}>Reset</button>
            {options.platform === 'android' && (
              <button onClick={() => phone?.pressBackButton()}>
                Back button
              </button>
            )}
          </div>
        </Section>
        {phone && (
          <>
            <AccountPanel phone={phone} apiUrl={getApiUrl(options)} />
            <TagPanel
              phone={phone}
              onColdStart={link => relaunchPhone({ link })}
            />
            <DevicePanel phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
}
