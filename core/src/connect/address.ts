import { URL } from 'whatwg-url-minimum';
import { z } from 'zod';
import { tidyLine } from '../common';

export const MAX_ADDRESS_LENGTH = 2000;

export type AddressFault =
  'required' | 'https_required' | 'invalid_address' | 'address_with_password';
export type Address =
  { baseUrl: string; fault?: undefined } | { baseUrl?: undefined; fault: AddressFault };

/** What follows the base in a link to the API, to the CA or to the web client's first pages. */
const BELOW_BASE = /\/(api\/(health|v\d+(\/.*)?)|ca\.crt|index\.html|setup|invite|connect)$/;

const HOST =
  /^(\[[0-9a-f:]+\]|[a-z0-9_]([a-z0-9_-]*[a-z0-9_])?(\.[a-z0-9_]([a-z0-9_-]*[a-z0-9_])?)*)$/;

/** Undoes what keyboards, mail programs and sentences add to an address. */
const unwrap = (typed: string): string =>
  tidyLine(typed)
    .replace(/^[<("'“„«‘ ]+|[>)"'”“»’.,; ]+$/g, '')
    .replace(/\\/g, '/')
    .replace(/ ?([.:/]) ?/g, '$1')
    .replace(/^(https:\/\/)+(?=https?:\/)/i, '');

const bracketIpv6 = (rest: string): string =>
  rest.replace(/^[0-9a-f]*(:[0-9a-f]*){2,7}(?=\/|$)/i, '[$&]');

function basePathOf(path: string): string {
  const shorter = path
    .replace(/\/+/g, '/')
    .replace(/[/)'.,;]+$/, '')
    .replace(BELOW_BASE, '');
  return shorter === path ? path : basePathOf(shorter);
}

/** Turns an address as typed or pasted into the one base address that every spelling of it shares. */
export function readAddress(typed: string): Address {
  if (typed.length > MAX_ADDRESS_LENGTH) {
    return { fault: 'invalid_address' };
  }
  const text = unwrap(typed);
  if (!text) {
    return { fault: 'required' };
  }
  const [prefix = '', scheme = 'https'] =
    /^(https?)(?::\/*|\/\/)(?!\d+(?:\/|$))/i.exec(text) ??
    /^([a-z][a-z0-9+.-]*):\/\//i.exec(text) ??
    [];
  if (scheme.toLowerCase() !== 'https') {
    return { fault: 'https_required' };
  }
  const href = `https://${bracketIpv6(text.slice(prefix.length))}`;
  if (/^https:?$/i.test(text) || !URL.canParse(href)) {
    return { fault: 'invalid_address' };
  }
  const url = new URL(href);
  if (url.username || url.password) {
    return { fault: url.password ? 'address_with_password' : 'invalid_address' };
  }
  const host = url.hostname.replace(/\.$/, '');
  // The URL standard reads 192.168.1 as 192.168.0.1 and 8443 as an address too: both are slips.
  const isShortIpv4 = /^[\d.]+$/.test(host) && !href.startsWith(`https://${host}`);
  if (!HOST.test(host) || isShortIpv4 || url.port === '0') {
    return { fault: 'invalid_address' };
  }
  return { baseUrl: `https://${host}${url.port && `:${url.port}`}${basePathOf(url.pathname)}` };
}

export const addressSchema = z.string().transform((typed, context) => {
  const { baseUrl, fault } = readAddress(typed);
  if (fault) {
    context.addIssue({ code: 'custom', message: fault });
    return z.NEVER;
  }
  return baseUrl;
});

/** Such an address means another machine on every device. */
export const isLoopback = (baseUrl: string): boolean =>
  /^(localhost|127\.[\d.]+|\[::1\])$/.test(new URL(baseUrl).hostname);
