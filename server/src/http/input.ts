import { MAX_JSON_VALUES } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import type { FastifyInstance } from 'fastify';

/** `filter[key]=value` becomes `{filter: {key: value}}`. Of a repeated parameter, the last counts. */
export function parseQuery(text: string): Record<string, unknown> {
  const query: Record<string, unknown> = Object.create(null);
  for (const [name, value] of new URLSearchParams(text)) {
    const key = /^filter\[(.+)]$/.exec(name)?.[1];
    if (key === undefined) {
      query[name] = value;
    } else {
      query.filter = { ...(typeof query.filter === 'object' && query.filter), [key]: value };
    }
  }
  return query;
}

/** PostgreSQL stores no NUL, and half a surrogate pair has no UTF-8 form. */
const UNSTORABLE = /\0|\p{Cs}/u;

function refuseUnstorable(key: string, value: unknown): unknown {
  if (UNSTORABLE.test(key) || (typeof value === 'string' && UNSTORABLE.test(value))) {
    throw Problem.at(key, 'invalid_characters');
  }
  return value;
}

/** A reviver is slow, so it is left out where the text is too plain and short to need it. */
function parseJson(text: string): unknown {
  if (text.length <= MAX_JSON_VALUES && !text.includes('\\u')) {
    return JSON.parse(text);
  }
  let count = 0;
  return JSON.parse(text, (key, value) => {
    if (++count > MAX_JSON_VALUES) {
      throw new Problem('too_many_values', { max: MAX_JSON_VALUES });
    }
    return refuseUnstorable(key, value);
  });
}

/** Takes JSON bodies, an empty one too, and leaves a multipart body for its handler to stream. */
export function acceptInput(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_, body, done) => {
    const text = (body as string).trim();
    try {
      done(null, text ? parseJson(text) : {});
    } catch (error) {
      done(
        error instanceof Problem
          ? error
          : new Problem(error instanceof SyntaxError ? 'invalid_json' : 'bad_request'),
      );
    }
  });
  app.addContentTypeParser('multipart/form-data', (_request, _body, done) => done(null));
  app.addHook('onRequest', (request, _, done) =>
    done(request.url.includes('%00') ? new Problem('invalid_characters') : undefined),
  );
}
