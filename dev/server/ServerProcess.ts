import {spawn, type ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {text} from 'node:stream/consumers';

const MAIN = path.join(__dirname, '../../server/src/main.ts');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves to the exit code once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A port of our own that hangs up on every caller. */
export const openDeadPort = async (): Promise<number> => {
  const listener = createServer(socket => socket.destroy()).unref();
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return (listener.address() as AddressInfo).port;
};

/**
 * `npm run server` in a process of its own, on a free port. Its mail is down
 * unless `settings` has an `SMTP_URL`. Rejects with its words if it cannot start.
 */
export const startServerProcess = async (
  databaseUrl: string,
  settings: Record<string, string> = {},
): Promise<ServerProcess> => {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: `smtp://127.0.0.1:${await openDeadPort()}`,
      MAIL_FROM: 'codes@example.test',
      CODE_SECRET: randomBytes(32).toString('hex'),
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: String(Number.MAX_SAFE_INTEGER),
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    const watch = (log: Buffer): void => {
      const address = /listening at (http:[^"]+)/.exec(String(log))?.[1];
      if (address) {
        child.stdout.off('data', watch).resume();
        resolve(address);
      }
    };
    child.stdout.on('data', watch);
    Promise.all([exited, text(child.stderr)]).then(([[code], words]) =>
      reject(new Error(`The server exited with ${code}: ${words}`)),
    );
  });
  const stop: ServerProcess['stop'] = async signal => {
    child.kill(signal);
    return (await exited)[0];
  };
  return {url, child, stop};
};
