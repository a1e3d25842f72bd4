/** They sign in like anyone else, with a random code from the mailbox. */
export const TEST_LOGINS = {
  player: 'player@example.test',
  maintainer: 'maintainer@example.test',
} as const;
