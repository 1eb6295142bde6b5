import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import axios from 'axios';

import type { ApiSchemas } from '@data/api/types';

const ROOT = path.resolve(__dirname, '../../..');
const COMMAND =
  'run uvicorn --factory fake_server.app:create_fake_app --port=0';

interface Switches {
  delaySeconds?: number;
  isOffline?: boolean;
  refusal?: ApiSchemas['ErrorCode'];
}

/** The process of the in-memory server in test/fake_server. */
export class FakeServer {
  private constructor(
    readonly url: string,
    private readonly child: ChildProcess,
  ) {}

  static async start() {
    const child = spawn('poetry', ['-C', 'server', ...COMMAND.split(' ')], {
      cwd: ROOT,
      env: { ...process.env, PYTHONPATH: path.join(ROOT, 'test') },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const url = await new Promise<string>((resolve, reject) => {
      child.once('exit', code =>
        reject(new Error(`The fake server exited with code ${code}`)),
      );
      createInterface(child.stderr).on('line', line => {
        const address = /running on (\S+)/.exec(line)?.[1];
        if (address) {
          resolve(address);
        }
      });
    });
    return new FakeServer(url, child);
  }

  /** An omitted switch is off. */
  async setSwitches(switches: Switches) {
    await axios.put(`${this.url}/fake/switches`, switches);
  }

  async getSignInCode(email: string): Promise<string> {
    return (await axios.get(`${this.url}/fake/codes`)).data[email];
  }

  async stop() {
    this.child.kill();
    await once(this.child, 'exit');
  }
}
