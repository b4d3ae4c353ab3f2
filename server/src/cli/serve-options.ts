import { InvalidArgumentError, type Command } from 'commander';
import { flag, withStoreOptions, type StoreOptions } from './store-options';

export interface ServeOptions extends StoreOptions {
  port: number;
  host?: string;
  publicUrl?: URL;
  behindProxy?: boolean;
  tlsCert?: string;
  tlsKey?: string;
}

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text.trim()) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number up to 65535.');
  }
  return Number(text);
}

function parsePublicUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  if (url?.protocol !== 'https:' || url.username || url.search || url.hash) {
    throw new InvalidArgumentError('Give an https address such as https://office.example/records.');
  }
  return url;
}

export function withServeOptions(command: Command): Command {
  withStoreOptions(command)
    .addOption(flag('--port <number>', 'the port to listen on').argParser(parsePort).default(8443))
    .addOption(
      flag('--host <address>', 'listen here alone (default: everywhere; loopback behind a proxy)'),
    )
    .addOption(
      flag('--public-url <url>', 'the https address that people use').argParser(parsePublicUrl),
    )
    .addOption(flag('--behind-proxy', 'serve plain http to a reverse proxy; needs --public-url'))
    .addOption(flag('--tls-cert <file>', 'a certificate chain (PEM), in place of the local CA'))
    .addOption(flag('--tls-key <file>', "that certificate's key (PEM)"));

  // Commander takes any value of a switch's variable for "on", and this switch turns off TLS.
  return command.hook('preAction', () => {
    if (command.getOptionValueSource('behindProxy') === 'env') {
      const isOn = /^(1|true|yes|on)$/i.test(process.env.ECM_BEHIND_PROXY?.trim() ?? '');
      command.setOptionValue('behindProxy', isOn);
    }
  });
}
