import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

interface StackAddresses {
  apiUrl: string;
  simulatorUrl: string;
}

/**
 * A server process that serves one stack (API, simulator and database) at a time. Loading the
 * server's modules costs more than creating a stack, so the process lives until its parent exits.
 */
export class StackProcess {
  private childProcess?: ChildProcess;

  startStack(): Promise<StackAddresses> {
    return this.sendCommand('start');
  }

  async stopStack(): Promise<void> {
    if (this.childProcess?.connected) {
      await this.sendCommand('stop');
    }
  }

  private getChildProcess(): ChildProcess {
    if (!this.childProcess?.connected) {
      this.childProcess = fork('dev/serve-temporary-stack.ts', {
        cwd: path.join(__dirname, '../../server'),
        execArgv: ['--import', 'tsx'],
      });
      this.childProcess.channel?.unref();
    }
    return this.childProcess;
  }

  /** The child process keeps its parent alive only while a reply is pending. */
  private sendCommand<Reply>(command: 'start' | 'stop'): Promise<Reply> {
    const childProcess = this.getChildProcess();
    childProcess.ref();
    return new Promise<Reply>((resolve, reject) => {
      childProcess.once('message', resolve);
      childProcess.once('exit', (exitCode) =>
        reject(new Error(`The server exited with code ${exitCode} during command ${command}`)),
      );
      childProcess.send(command);
    }).finally(() => childProcess.removeAllListeners('exit').unref());
  }
}
