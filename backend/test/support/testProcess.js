import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil.js';

/** A child process whose standard output and standard error accumulate in `output`. */
export class TestProcess {
  output = '';
  isRunning = true;

  /** `options` are those of `spawn`. */
  constructor(command, args, options) {
    this.child = spawn(command, args, options);
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    // 'close' also waits for descendants that inherited the output streams.
    this.exited = once(this.child, 'close').then(([exitCode]) => {
      this.isRunning = false;
      return exitCode;
    });
  }

  /** Returns the first match of `pattern` from `offset` on. Throws if the process exits first. */
  waitForOutput(pattern, offset = 0) {
    return waitUntil(`the output matches ${pattern}`, () => {
      const match = this.output.slice(offset).match(pattern);
      if (!match && !this.isRunning) throw new Error(`The process exited:\n${this.output}`);
      return match;
    });
  }

  /** Returns the URL that a Towfolk server logs once it listens. */
  async waitForServerUrl() {
    const [, url] = await this.waitForOutput(/"url":"([^"]+)","msg":"Listening"/);
    return url;
  }

  /** Resolves to the exit code, which is null if the signal terminated the process. */
  kill(signal) {
    this.child.kill(signal);
    return this.exited;
  }

  /** Signals a `detached` process and its descendants, as a terminal does on Ctrl-C. */
  killGroup(signal) {
    process.kill(-this.child.pid, signal);
    return this.exited;
  }
}

/** Returns `startProcess(command, args, options)`. Each test's process groups are killed after it. */
export function useTestProcesses() {
  const processes = [];
  afterEach(async () => {
    for (const testProcess of processes.splice(0)) {
      if (testProcess.isRunning) await testProcess.killGroup('SIGKILL');
    }
  });
  return function startProcess(command, args, options) {
    processes.push(new TestProcess(command, args, { ...options, detached: true }));
    return processes.at(-1);
  };
}
