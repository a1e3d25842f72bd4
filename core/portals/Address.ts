/**
 * An http or https address whose host every parser reads alike. User-info
 * (`good@evil`), backslashes, escapes and look-alike letters in the host do
 * not fit, so they are refused instead of guessed at.
 */
const PLAIN_ADDRESS =
  /^(https?):\/\/([\w-][\w.-]*|\[[\da-f:.]+\])(:\d{1,5})?([/?#].*)?$/i;

// What a page makes by itself for a frame, as sign-in challenges do.
const PAGE_MADE = /^(about:(blank|srcdoc)([?#]|$)|blob:https:\/\/)/;

const LOOP_UPGRADES = 5;
const LOOP_MS = 30_000;

/** The host to show for an address, with its port if it names one. */
export const hostOf = (address: string): string | null => {
  const parts = PLAIN_ADDRESS.exec(address);
  return parts && parts[2].toLowerCase() + (parts[3] ?? '');
};

/** The address if it is https, its https form if it is http, or else null. */
export const secureAddress = (address: string): string | null => {
  const parts = PLAIN_ADDRESS.exec(address);
  if (!parts) {
    return null;
  }
  const [, scheme, host, port = '', rest = ''] = parts;
  return scheme.toLowerCase() === 'https'
    ? address
    : `https://${host}${port === ':80' ? '' : port}${rest}`;
};

export interface LoadRequest {
  url: string;
  /** For the whole page, not for a frame inside it. */
  topFrame: boolean;
}

type Verdict = {action: 'load' | 'refuse'} | {action: 'upgrade'; url: string};

/** Judges one browser's loads. It gives up on a site that sends https back to http. */
export const createLoadJudge = (): ((
  request: LoadRequest,
  now: number,
) => Verdict) => {
  let upgrades: {url: string; at: number}[] = [];

  return ({url, topFrame}, now) => {
    const secure = secureAddress(url);
    if (secure === url || (!topFrame && PAGE_MADE.test(url))) {
      return {action: 'load'};
    }
    upgrades = upgrades.filter(({at}) => now - at < LOOP_MS);
    const tries = upgrades.filter(upgrade => upgrade.url === secure).length;
    if (!secure || !topFrame || tries >= LOOP_UPGRADES) {
      return {action: 'refuse'};
    }
    upgrades.push({url: secure, at: now});
    return {action: 'upgrade', url: secure};
  };
};
