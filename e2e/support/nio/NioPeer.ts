import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** One device running matrix-nio, in a process of its own. It takes one command at a time. */
export class NioPeer {
  private readonly child;
  private readonly replies;

  constructor(url: string) {
    this.child = spawn('/usr/bin/python3', ['e2e/support/nio/driver.py', url], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.replies = createInterface(this.child.stdout)[Symbol.asyncIterator]();
  }

  /** Runs one of the methods of `Device` in driver.py. */
  async call<Value = any>(command: string, ...args: unknown[]): Promise<Value> {
    this.child.stdin.write(`${JSON.stringify([command, ...args])}\n`);
    const { value: line = '{"error": "The peer has exited."}' } = await this.replies.next();
    const { value, error } = JSON.parse(line);
    if (error) throw new Error(`matrix-nio, ${command}: ${error}`);
    return value;
  }

  async close() {
    this.child.stdin.end();
    if (this.child.exitCode === null) await once(this.child, 'exit');
  }
}
