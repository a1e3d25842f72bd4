const KEY = 'portalCookie';

/** The sample site's session. It stays on disk until erased, as on Android. */
export const cookieJar = {
  player: (): string | null => localStorage.getItem(KEY),
  signIn: (player: string): void => localStorage.setItem(KEY, player),
  erase: (): void => localStorage.removeItem(KEY),
};
