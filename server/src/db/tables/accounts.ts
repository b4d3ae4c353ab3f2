import type { UserStatus } from '@ecm/core/accounts';
import type { Language } from '@ecm/core/common';
import type { Flag } from '../database';

export interface StoreRow {
  id: string;
  name: string;
  timeZone: string;
  currency: string;
  userLimit: number;
  itemLimit: number;
  itemCount: number;
}

export interface RoleRow {
  id: string;
  name: string;
  nameKey: string;
  isAdmin: Flag;
  managesFiles: Flag;
  /** JSON: `Permission[]`. */
  permissions: string;
}

/** An API token is a user too, so that what it stores has an author. It takes no seat. */
export type UserKind = 'person' | 'token';

export interface UserRow {
  id: string;
  kind: UserKind;
  email: string | null;
  displayName: string;
  /** Null once a token is revoked, which frees its role. */
  roleId: string | null;
  status: UserStatus;
  language: Language;
  passwordHash: string | null;
  inviteHash: string | null;
  inviteExpiresAt: string | null;
  createdAt: string;
}

export interface AccountsTables {
  store: StoreRow;
  roles: RoleRow;
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: string | null };
  setupCodes: { codeHash: string; expiresAt: string };
  failedTries: { key: string; count: number; expiresAt: string };
}
