export const ROLES = ['player', 'maintainer'] as const;
export type Role = (typeof ROLES)[number];

export interface User {
  id: string;
  /** The e-mail address that signs in. */
  authId: string;
  displayName: string;
  role: Role;
  createdAt: string;
}

export interface Session {
  token: string;
  user: User;
}

export interface Favourite {
  userId: string;
  venueId: string;
  createdAt: string;
}
