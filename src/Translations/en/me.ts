export default {
  eyebrow: 'Account and settings',
  guestTitle: 'Playing as a guest',
  guestLine: 'Sign in to keep favourite venues and report errors.',
  roles: {player: 'Player', maintainer: 'Maintainer'},
  rename: 'Change name',
  name: 'Display name',
  nameHint: 'Shown beside your reports and replies.',
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  app: 'App',
  language: 'Language',
  languageName: 'English',
  languageLine: 'Follows your device',
  version: 'Version',
  account: 'Account',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutLine_one: 'Your unsent draft is removed from this phone.',
  signOutLine_other:
    'Your {{count}} unsent drafts are removed from this phone.',
  signedOut: 'You are signed out.',
  delete: 'Delete account',
  deleteQuestion: 'Delete your account?',
  deleteLine:
    'Your e-mail address, favourites, drafts, reports and their pictures are deleted for good, and all your devices are signed out.',
  deleted: 'Your account is deleted.',
  privacy: {
    title: 'Privacy',
    phone: 'On this phone only',
    phoneLine:
      'Your position, settings, tools and drafts. There are no ads or analytics.',
    server: 'With your account',
    serverLine:
      'Your e-mail address, name, favourites and reports. Only you and the maintainers see a report, and its pictures lose their location data.',
    map: 'The map',
    mapLine:
      'Mapbox draws it, and receives your network address, the area on screen and an identifier for counting use. Place searches go to our server, which does not keep them.',
    portals: 'Score portals',
    portalsLine:
      'You sign in on the official site itself. Beatroam never reads your password, and the session ends when you close the browser.',
  },
};
