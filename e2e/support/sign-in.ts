import type { Page } from '@playwright/test';
import { ok } from './api';
import type { RunningServer } from './server';

/**
 * Call before `page.goto`: the browser starts with a profile for `server`, signed in as `user`.
 * Each call adds a profile and makes it the active one. It is stored once, so a sign-out lasts.
 */
export async function signIn(
  page: Page,
  server: RunningServer,
  user = server.admin,
  label = 'Office',
) {
  const [me, store] = await Promise.all([ok(user.get('/me')), ok(user.get('/store'))]);
  const health = { serverId: store.id, name: store.name, version: '0.1.0' };
  const profile = {
    id: crypto.randomUUID(),
    label,
    baseUrl: server.url,
    serverId: store.id,
    isActive: true,
    lastCheckedAt: new Date().toISOString(),
    lastVerdict: {
      result: 'reachable',
      reason: null,
      baseUrl: server.url,
      health,
      roundTripMs: 12,
    },
    me,
    userIds: [me.id],
  };
  const session = { token: user.token, userId: me.id, expiresAt: '2100-01-01T00:00:00Z' };
  await page.addInitScript(
    seed => {
      const mark = `seeded.${seed.profile.id}`;
      if (location.protocol === 'about:' || localStorage.getItem(mark)) {
        return;
      }
      const others = JSON.parse(localStorage.getItem('ecm.profiles') ?? '[]');
      const profiles = [...others.map(other => ({ ...other, isActive: false })), seed.profile];
      localStorage.setItem('ecm.profiles', JSON.stringify(profiles));
      localStorage.setItem(`ecm.session.${seed.profile.id}`, JSON.stringify(seed.session));
      localStorage.setItem(mark, 'true');
    },
    { profile, session },
  );
}
