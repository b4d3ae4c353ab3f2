import { URLSearchParams } from 'whatwg-url-minimum';
import { tidyLine } from '../common';
import { MAX_ADDRESS_LENGTH, readAddress } from './address';
import { MAX_LABEL_LENGTH } from './profiles';

export const APP_SCHEME = 'ecm://';

export type LinkKind = 'connect' | 'invite' | 'setup';

export interface ServerLink {
  kind: LinkKind;
  baseUrl: string;
  code?: string;
  label?: string;
}

/** A code sits in the fragment, which browsers send to no server and no proxy's log. */
export const inviteLink = (baseUrl: string, code: string): string => `${baseUrl}/invite#${code}`;
export const setupLink = (baseUrl: string, code: string): string => `${baseUrl}/setup#${code}`;
export const connectLink = (baseUrl: string): string => `${baseUrl}/connect`;
export const caLink = (baseUrl: string): string => `${baseUrl}/ca.crt`;

/** The link that opens the phone app. */
export function appLink({ kind, baseUrl, code, label }: ServerLink): string {
  const named = label ? `&label=${encodeURIComponent(label)}` : '';
  const query = `address=${encodeURIComponent(baseUrl)}${named}`;
  return `${APP_SCHEME}${kind}?${query}${code ? `#${code}` : ''}`;
}

const APP_LINK = /^ecm:\/\/(connect|invite|setup)\/?\?([^#]*)(?:#(.*))?$/i;
const WEB_LINK = /^([^#?]+\/(connect|invite|setup))\/?(?:\?[^#]*)?(?:#(.*))?$/;
const codeIn = (fragment = ''): string | undefined => /^[\w-]+/.exec(fragment)?.[0];

/** Reads a link of either form. Other text, and a link to an address that is refused, give nothing. */
export function readLink(pasted: string): ServerLink | undefined {
  const text = pasted.length > MAX_ADDRESS_LENGTH ? '' : tidyLine(pasted).replace(/^<|>$/g, '');
  const [, appKind, query, appFragment] = APP_LINK.exec(text) ?? [];
  const [, page = '', webKind, webFragment] = WEB_LINK.exec(text) ?? [];
  const params = new URLSearchParams(query ?? '');
  const { baseUrl } = readAddress(params.get('address') ?? page);
  const kind = (appKind?.toLowerCase() ?? webKind) as LinkKind | undefined;
  const label = tidyLine(params.get('label') ?? '').slice(0, MAX_LABEL_LENGTH) || undefined;
  return kind && baseUrl
    ? { kind, baseUrl, code: codeIn(appFragment ?? webFragment), label }
    : undefined;
}
