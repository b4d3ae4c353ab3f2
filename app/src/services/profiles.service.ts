import { sessionSchema, type Me, type Session } from '@ecm/core/accounts';
import type { Verdict } from '@ecm/core/connect';
import { profileStorage } from '@platform/key-value';
import { keychain } from '@platform/keychain';

export interface ServerProfile {
  id: string;
  label: string;
  baseUrl: string;
  serverId: string;
  isActive: boolean;
  lastCheckedAt: string;
  lastVerdict: Verdict;
  /** Who signed in last, until they sign out. It lets the app open without a connection. */
  me?: Me;
  /** Everyone whose data is on this device. */
  userIds: string[];
}

const PROFILES_KEY = 'ecm.profiles';
const SESSION_PREFIX = 'ecm.session.';

async function readSession({ id, me }: ServerProfile): Promise<Session | undefined> {
  try {
    const session = sessionSchema.parse(
      JSON.parse((await keychain.read(SESSION_PREFIX + id)) ?? ''),
    );
    return session.userId === me?.id ? session : undefined;
  } catch {
    // An entry that is missing or cannot be decrypted means signed out.
    return undefined;
  }
}

/** iOS keeps keychain entries when the app is removed, and a new installation starts empty. */
async function removeStraySessions(): Promise<void> {
  const services = await keychain.services();
  await Promise.all(services.filter(name => name.startsWith(SESSION_PREFIX)).map(keychain.remove));
}

/** After a failed read, a save would replace profiles that the app has not seen. */
let lastRead: Promise<unknown> = Promise.resolve();

export const profilesService = {
  async load(): Promise<{ profiles: ServerProfile[]; sessions: Record<string, Session> }> {
    const reading = profileStorage.getItem(PROFILES_KEY);
    lastRead = reading;
    const saved = await reading;
    if (saved === null) {
      await removeStraySessions().catch(() => undefined);
    }
    const profiles: ServerProfile[] = JSON.parse(saved ?? '[]');
    const found = await Promise.all(
      profiles.map(async profile => [profile.id, await readSession(profile)]),
    );
    return { profiles, sessions: Object.fromEntries(found.filter(([, session]) => session)) };
  },
  save: (profiles: ServerProfile[]) =>
    lastRead.then(() => profileStorage.setItem(PROFILES_KEY, JSON.stringify(profiles))),
  saveSession: (profileId: string, session: Session) =>
    keychain.write(SESSION_PREFIX + profileId, JSON.stringify(session)),
  removeSession: (profileId: string) => keychain.remove(SESSION_PREFIX + profileId),
};
