import { URL } from 'whatwg-url-minimum';
import { HEALTH_PATH } from '../common';
import { readAddress } from './address';
import { healthUrl, isRedirect, judge, type Outcome, type Verdict } from './verdict';

export const MAX_REDIRECTS = 5;

/** One GET that carries no credentials and follows no redirect. */
export type Ask = (url: string) => Promise<Outcome>;

const locationOf = (outcome: Outcome): string | undefined =>
  ('status' in outcome && isRedirect(outcome.status) && outcome.location) || undefined;

function httpsTarget(location: string, from: string): URL | undefined {
  const url = URL.canParse(location, from) ? new URL(location, from) : undefined;
  return url?.protocol === 'https:' && !url.username && !url.password ? url : undefined;
}

/** Walks redirects, over https alone. Their end is offered only if a compatible server is there. */
async function explainRedirect(baseUrl: string, first: string, ask: Ask): Promise<Verdict> {
  let url = httpsTarget(first, healthUrl(baseUrl));
  for (let hop = 0; url && hop < MAX_REDIRECTS; hop++) {
    const outcome = await ask(url.href);
    const location = locationOf(outcome);
    if (location) {
      url = httpsTarget(location, url.href);
      continue;
    }
    const movedTo = readAddress(url.href).baseUrl;
    if (movedTo && movedTo !== baseUrl) {
      // Some proxies drop the path, and so lead to the web client.
      const there = url.pathname.endsWith(HEALTH_PATH) ? outcome : await ask(healthUrl(movedTo));
      if (judge(movedTo, there, 0).health) {
        return { result: 'incompatible', reason: 'redirect', movedTo };
      }
    }
    if (judge(baseUrl, outcome, 0).reason === 'web_page') {
      return { result: 'incompatible', reason: 'web_page' };
    }
    break;
  }
  return { result: 'incompatible', reason: 'redirect' };
}

/** The web client's pages name its base, which is how a link to any of them leads to the server. */
function baseNamedBy(outcome: Outcome, pageUrl: string): string | undefined {
  const path = 'body' in outcome && /<base href="(\/[^"]{0,500})"/.exec(outcome.body)?.[1];
  const baseUrl = path ? readAddress(new URL(pageUrl).origin + path).baseUrl : undefined;
  return baseUrl && pageUrl.startsWith(`${baseUrl}/`) ? baseUrl : undefined;
}

/** The app's Test and `ecm check`. `clock` counts milliseconds. */
export async function testServer(baseUrl: string, ask: Ask, clock: () => number): Promise<Verdict> {
  const timed = async (base: string): Promise<[Outcome, Verdict]> => {
    const start = clock();
    const outcome = await ask(healthUrl(base));
    return [outcome, judge(base, outcome, Math.round(clock() - start))];
  };
  const [outcome, verdict] = await timed(baseUrl);
  const location = locationOf(outcome);
  if (location) {
    return explainRedirect(baseUrl, location, ask);
  }
  const above = verdict.reason === 'web_page' && baseNamedBy(outcome, baseUrl);
  const second = above ? (await timed(above))[1] : undefined;
  return second?.health ? second : verdict;
}
