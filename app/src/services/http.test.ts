import { network } from '@testing/network';
import { healthService } from './health.service';
import { send } from './http';

const baseUrl = 'https://office.example';
const get = () => send({ baseUrl, token: 'secret' }, { method: 'GET', url: '/me' });

afterEach(() => jest.useRealTimers());

test('a request ends after 20 seconds and a test after 10, whatever the platform does', async () => {
  jest.useFakeTimers();
  network.serve(baseUrl, () => new Promise(() => undefined));
  const [onCall, onTest] = [jest.fn(), jest.fn()];
  get().catch(onCall);
  healthService.test(baseUrl).then(onTest);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onTest).toHaveBeenCalledWith({ result: 'unreachable', reason: 'timed_out' });
  expect(onCall).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onCall).toHaveBeenCalledWith({ code: 'timeout', status: 0 });
});

const problem = { type: 'about:blank', title: '', detail: '', status: 422 };

test.each([
  ['a redirect', () => Response.redirect('https://new.example/', 308), { code: 'redirect' }],
  ['a web page with status 200', () => new Response('<html>'), { code: 'unexpected_reply' }],
  ["a proxy's 502", () => new Response('<html>', { status: 502 }), { code: 'offline' }],
  [
    "a proxy's own 401",
    () => new Response('<html>', { status: 401 }),
    { code: 'unexpected_reply', status: 0 },
  ],
  [
    "a newer server's code for a field",
    () =>
      Response.json(
        { ...problem, code: 'invalid_input', fields: { name: { code: 'novel', detail: '' } } },
        { status: 422 },
      ),
    { status: 422, fields: { name: { code: 'invalid' } } },
  ],
])('%s becomes a plain error after one request', async (_, reply, error) => {
  network.serve(baseUrl, reply);
  await expect(get()).rejects.toMatchObject(error);
  expect(network.requests).toHaveLength(1);
});
