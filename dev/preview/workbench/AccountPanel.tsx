import { type ReactElement, useEffect, useState } from 'react';
import axios from 'axios';

import type { PreviewControls } from '../PreviewControls';
import { Section, Select, Toggle } from './controls';

const POLL_INTERVAL_MS = 1500;
const RETRY_INTERVAL_MS = 5000;

function useSignInCodeText(apiUrl: string): string {
  const [text, setText] = useState('…');
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    async function pollCode(): Promise<void> {
      try {
        const { data } = await axios.get<{ code: string } | null>(
          `${apiUrl}/dev/sign-in-code`,
        );
        setText(data?.code ?? 'None sent yet');
        timer = setTimeout(pollCode, POLL_INTERVAL_MS);
      } catch {
        setText('Server not running');
        timer = setTimeout(pollCode, RETRY_INTERVAL_MS);
      }
    }
    void pollCode();
    return () => clearTimeout(timer);
  }, [apiUrl]);
  return text;
}

export function AccountPanel({
  phone: { billing, network },
  apiUrl,
}: {
  phone: PreviewControls;
  apiUrl: string;
}): ReactElement {
  const codeText = useSignInCodeText(apiUrl);
  return (
    <Section title="Account and store">
      <div className="row">
        Latest sign-in code <output>{codeText}</output>
      </div>
      <Toggle
        label="Airplane mode"
        isOn={!network.isConnected}
        onChange={isOn => network.setConnected(!isOn)}
      />
      <Select
        label="Purchase"
        value={billing.outcome}
        labels={{
          succeeds: 'Succeeds',
          cancels: 'Is cancelled',
          fails: 'Fails',
          slow: 'Is slow',
          pending: 'Stays pending',
          unreachable: 'Store unreachable',
        }}
        onChange={outcome => (billing.outcome = outcome)}
      />
      {billing.getPurchase()?.state === 'pending' && (
        <div className="buttons">
          <button onClick={() => billing.approvePendingPurchase()}>
            Approve the pending purchase
          </button>
        </div>
      )}
    </Section>
  );
}
