import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { ApiClient } from '../../server/dev/apiClient';
import { seedDemoFamily } from '../../server/dev/seed/seedDemoFamily';

const repositoryRoot = path.resolve(__dirname, '../..');

/** The real server in its own process, with its own database, a clock that tests can move, and the exported preview. */
export class TestServer {
  private readonly control: ApiClient;

  private constructor(
    readonly url: string,
    readonly databaseUrl: string,
    private readonly child: ChildProcess,
  ) {
    this.control = new ApiClient(url);
  }

  /** With `sharedDatabaseUrl`, it uses that database and leaves it in place. */
  static async start(sharedDatabaseUrl = '') {
    const child = fork('dev/e2eMain.ts', [path.join(repositoryRoot, 'dev/dist'), sharedDatabaseUrl], {
      cwd: path.join(repositoryRoot, 'server'),
      execArgv: ['--import', 'tsx'],
    });
    const exit = once(child, 'exit');
    const [{ url, databaseUrl }] = await Promise.race([
      once(child, 'message'),
      exit.then(() => Promise.reject(new Error('The server exited during start-up'))),
    ]);
    return new TestServer(url, databaseUrl, child);
  }

  get hasExited() {
    return this.child.exitCode !== null || this.child.signalCode !== null;
  }

  async stop() {
    this.child.disconnect();
    await once(this.child, 'exit');
  }

  kill() {
    this.child.kill('SIGKILL');
  }

  async getNow() {
    return new Date((await this.control.call('GET', '/dev/clock')).now);
  }

  /** The app reads the new time at its next pull. */
  async advanceClock(durationMs: number) {
    await this.control.call('POST', '/dev/clock', { durationMs });
  }

  async setClock(instant: string) {
    await this.advanceClock(Date.parse(instant) - (await this.getNow()).getTime());
  }

  async seedDemoFamily() {
    const family = await seedDemoFamily(this.url, await this.getNow());
    await this.control.call('POST', '/dev/backdated-join', { familyId: family.id });
    return family;
  }

  async listMails(to: string) {
    return (await this.control.call('GET', '/dev/mails')).filter((mail) => mail.to === to);
  }

  async listPushes(parentId: string) {
    return (await this.control.call('GET', '/dev/pushes')).filter((push) => push.parentId === parentId);
  }
}
