import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { rootCertificates } from 'node:tls';
import { tidyLine } from '@ecm/core/common';
import {
  HEALTH_TIMEOUT_MS,
  readAddress,
  testServer,
  type Ask,
  type Verdict,
} from '@ecm/core/connect';
import { fault } from '@ecm/core/problems';
import { OperatorError } from '../operator-error';

export interface CheckOptions {
  json?: boolean;
  ca?: string;
}

/** Far more than a health reply or the web client's page holds. */
const MAX_BODY_LENGTH = 65_536;

const TITLES = {
  reachable: 'Reachable',
  unreachable: 'Unreachable',
  incompatible: 'Not a compatible server',
};

async function readStart(response: IncomingMessage): Promise<string> {
  let body = '';
  for await (const chunk of response.setEncoding('utf8')) {
    body += chunk;
    if (body.length > MAX_BODY_LENGTH) {
      break;
    }
  }
  return body;
}

/** All the requests of one test share its time limit. */
export function askOverHttps(extraCa?: string, timeoutMs = HEALTH_TIMEOUT_MS): Ask {
  const signal = AbortSignal.timeout(timeoutMs);
  const ca = extraCa ? [...rootCertificates, extraCa] : undefined;
  return async url => {
    try {
      const request = get(url, { ca, signal, agent: false, rejectUnauthorized: true });
      // A fault after the headers also ends the body, and is reported from there.
      request.on('error', () => undefined);
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      const { statusCode: status = 0, headers } = response;
      return { status, location: headers.location, body: await readStart(response) };
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      return { failure: signal.aborted ? 'ETIMEDOUT' : `${code} ${message}` };
    }
  };
}

async function readCa(file: string): Promise<string> {
  try {
    const bytes = await readFile(file);
    const first = new X509Certificate(bytes).toString();
    return bytes.includes('-----BEGIN') ? bytes.toString() : first;
  } catch {
    throw new OperatorError(`No certificate can be read from ${file}.`);
  }
}

function describe(verdict: Verdict, baseUrl: string): string {
  const { health } = verdict;
  const lines = [
    `${TITLES[verdict.result]}: ${baseUrl}`,
    health && `${health.name}, version ${health.version}`,
  ];
  if (verdict.result === 'reachable') {
    lines.push(`Answered in ${verdict.roundTripMs} ms.`);
  } else {
    lines.push(
      fault(verdict.reason).detail,
      verdict.movedTo && `The server is at ${verdict.movedTo}`,
      verdict.reason === 'certificate_untrusted'
        ? 'Or name it with --ca. It is tls/ca.crt in the data folder.'
        : undefined,
    );
  }
  // Tidying keeps a server's control characters out of the terminal.
  return lines.flatMap(line => (line ? tidyLine(line) : [])).join('\n');
}

/** The app's Test. The exit code is 0 only for a reachable server. */
export async function check(address: string, { json, ca }: CheckOptions): Promise<void> {
  const { baseUrl: asked, fault: refusal } = readAddress(address);
  if (refusal) {
    if (json) {
      console.log(JSON.stringify({ result: 'unreachable', reason: refusal, baseUrl: null }));
    }
    throw new OperatorError(fault(refusal === 'required' ? 'invalid_address' : refusal).detail);
  }
  const ask = askOverHttps(ca && (await readCa(ca)));
  const verdict = await testServer(asked, ask, () => performance.now());
  const baseUrl = verdict.result === 'reachable' ? verdict.baseUrl : asked;
  console.log(json ? JSON.stringify({ ...verdict, baseUrl }) : describe(verdict, baseUrl));
  process.exitCode = verdict.result === 'reachable' ? 0 : 1;
}
