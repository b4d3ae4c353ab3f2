import { expect, test } from 'vitest';
import { causeOf, MAX_REDIRECTS, testServer } from '.';

test.each([
  [
    'fetch failed: Unable to resolve host "timeout.example": No address associated with hostname',
    'name_not_found',
  ],
  ['A server with the specified hostname could not be found.', 'name_not_found'],
  ['ENOTFOUND getaddrinfo ENOTFOUND office.example', 'name_not_found'],
  ['Failed to connect to /192.168.1.20:8443', 'refused'],
  ['Could not connect to the server.', 'refused'],
  ['fetch failed: timeout', 'timed_out'],
  [
    'failed to connect to /10.0.0.2 (port 8443) from /10.0.0.9 (port 4000) after 10000ms',
    'timed_out',
  ],
  ['The request timed out.', 'timed_out'],
  [
    'CertPathValidatorException: Trust anchor for certification path not found.',
    'certificate_untrusted',
  ],
  [
    'The certificate for this server is invalid. You might be connecting to a server that',
    'certificate_untrusted',
  ],
  ['Hostname timeout.example not verified:', 'certificate_wrong'],
  ['Failed to connect to /10.0.0.2:8443 isConnected failed: EHOSTUNREACH', 'no_answer'],
  ['TypeError: Failed to fetch', 'no_answer'],
  ['Verbindung zum Server konnte nicht hergestellt werden.', 'no_answer'],
])('%s means %s', (text, reason) => {
  expect(causeOf(text)).toBe(reason);
});

async function follow(location: string) {
  const asked: string[] = [];
  const ask = async (url: string) => {
    asked.push(url);
    return { status: 307, location, body: '' };
  };
  return { asked, verdict: await testServer('https://office.example', ask, () => 0) };
}

test.each(['http://office.example/api/health', 'https://a:b@office.example/', 'https://['])(
  'a redirect to %s is neither followed nor offered',
  async location => {
    const { asked, verdict } = await follow(location);
    expect(verdict).toEqual({ result: 'incompatible', reason: 'redirect' });
    expect(asked).toHaveLength(1);
  },
);

test('a loop of redirects ends', async () => {
  const { asked, verdict } = await follow('/api/health');
  expect(verdict).toEqual({ result: 'incompatible', reason: 'redirect' });
  expect(asked).toHaveLength(MAX_REDIRECTS + 1);
});
