import {pause} from '../../../core/time/Pause';
import {createBackendAdapter} from '../../../services/adapters/BackendAdapter';
import type {BackendService} from '../../../services/BackendService';
import type {ConnectivityService} from '../../../services/ConnectivityService';
import {device} from '../Device';

const SLOW_MS = 3000;

const adapter = createBackendAdapter('/api', async (data, field, file) =>
  data.append(field, await (await fetch(file.uri)).blob(), file.name),
);

/** The real adapter and the real server, behind the panel's network setting. */
export const backend: BackendService = {
  send: async request => {
    const {network} = device.get();
    if (network === 'offline') {
      throw new Error('The network is off');
    }
    if (network === 'slow') {
      await pause(SLOW_MS);
    }
    const response = await adapter.send(request);
    if (network === 'no answer') {
      await new Promise((_resolve, reject) =>
        request.signal?.addEventListener('abort', reject),
      );
    }
    return response;
  },
};

export const connectivity: ConnectivityService = {
  subscribe: listener => {
    const tell = (): void =>
      listener(navigator.onLine && device.get().network !== 'offline');
    const stop = new AbortController();
    window.addEventListener('online', tell, {signal: stop.signal});
    window.addEventListener('offline', tell, {signal: stop.signal});
    const unsubscribe = device.subscribe(change => change.network && tell());
    tell();
    return () => {
      stop.abort();
      unsubscribe();
    };
  },
};
