import { ok, type Client } from '@ecm/server/testing';
import { profilesService } from '@services/profiles.service';
import type { Fake } from './fake';

/** Stores a profile as an earlier run of the app would have: active, and signed in as `user` if given. */
export async function saveProfile(server: Fake, user?: Client, label = 'Office') {
  const { profiles } = await profilesService.load();
  const health = (await server.app.inject('/api/health')).json();
  const profile = {
    id: `profile-${profiles.length + 1}`,
    label,
    baseUrl: server.baseUrl,
    serverId: health.serverId,
    isActive: true,
    lastCheckedAt: new Date().toISOString(),
    lastVerdict: {
      result: 'reachable',
      reason: null,
      health,
      roundTripMs: 12,
      baseUrl: server.baseUrl,
    },
    me: user && (await ok(user.get('/me'))),
    userIds: user ? [user.userId] : [],
  };
  await profilesService.save([...profiles.map(other => ({ ...other, isActive: false })), profile]);
  if (user) {
    const { token, userId } = user;
    await profilesService.saveSession(profile.id, {
      token,
      userId,
      expiresAt: '2100-01-01T00:00:00Z',
    });
  }
  return profile;
}
