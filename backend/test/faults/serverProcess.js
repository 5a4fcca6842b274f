import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { TestProcess } from '../support/testProcess.js';

const ENTRY_PATH = fileURLToPath(new URL('serverMain.js', import.meta.url));

/** One running serverMain.js. `url` is set once it listens. */
export class ServerProcess extends TestProcess {
  wasKilled = false;
  #controlUrl;

  constructor(env) {
    super(process.execPath, [ENTRY_PATH], { env });
  }

  async waitUntilListening() {
    [, this.#controlUrl] = await this.waitForOutput(/Control server: (\S+)\n/);
    this.url = await this.waitForServerUrl();
  }

  /** Runs one of the COMMANDS of serverMain.js. */
  runCommand(name, parameters = {}) {
    return supertest(this.#controlUrl).post(`/${name}`).send(parameters).expect(204);
  }

  kill() {
    this.wasKilled = true;
    return super.kill('SIGKILL');
  }
}
