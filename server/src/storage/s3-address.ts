import { OperatorError } from '../operator-error';

export interface S3Address {
  bucket: string;
  /** Empty, or ending in a slash. */
  prefix: string;
  region: string;
  endpoint?: string;
  credentials: { accessKeyId: string; secretAccessKey: string; sessionToken?: string };
}

const FORM = 's3://KEY:SECRET@BUCKET/PREFIX?endpoint=URL&region=NAME';

/** Messages never repeat the URL, since it may hold a secret. */
export function readS3Address(location: string, env: NodeJS.ProcessEnv): S3Address {
  const url = URL.canParse(location) ? new URL(location) : undefined;
  if (!url?.hostname || url.port) {
    throw new OperatorError(`The storage URL must read ${FORM}, with a / in the secret as %2F.`);
  }
  const credentials = url.username
    ? {
        accessKeyId: decodeURIComponent(url.username),
        secretAccessKey: decodeURIComponent(url.password),
      }
    : {
        accessKeyId: env.AWS_ACCESS_KEY_ID ?? '',
        secretAccessKey: env.AWS_SECRET_ACCESS_KEY ?? '',
        sessionToken: env.AWS_SESSION_TOKEN,
      };
  if (!credentials.accessKeyId || !credentials.secretAccessKey) {
    throw new OperatorError(
      'S3 needs a key and a secret: in the storage URL, or in AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.',
    );
  }
  const folders = decodeURIComponent(url.pathname).split('/').filter(Boolean);
  return {
    bucket: url.hostname,
    prefix: folders.map(folder => `${folder}/`).join(''),
    region:
      url.searchParams.get('region') ?? env.AWS_REGION ?? env.AWS_DEFAULT_REGION ?? 'us-east-1',
    endpoint: url.searchParams.get('endpoint') ?? env.AWS_ENDPOINT_URL_S3 ?? env.AWS_ENDPOINT_URL,
    credentials,
  };
}
