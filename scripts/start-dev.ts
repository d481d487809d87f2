// Starts the API and the simulator, then Expo. When either process ends, so does the other.
import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

const childProcesses: ChildProcess[] = [];

function stopChildProcesses(): void {
  for (const childProcess of childProcesses) {
    childProcess.kill();
  }
}

function superviseProcess(childProcess: ChildProcess): void {
  childProcesses.push(childProcess);
  childProcess.once('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
}

function startExpo({ apiPort }: { apiPort: number }): void {
  // Expo's own services are not needed, and without a network its checks against them fail.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: String(apiPort) };
  superviseProcess(
    fork(require.resolve('expo/bin/cli'), ['start', 'dev', ...process.argv.slice(2)], { env }),
  );
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const serverProcess = fork('dev/main.ts', {
  cwd: 'server',
  execArgv: ['--import', 'tsx'],
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
superviseProcess(serverProcess);
serverProcess.once('message', startExpo);

process.on('SIGINT', stopChildProcesses);
process.on('SIGTERM', stopChildProcesses);
