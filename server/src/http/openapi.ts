import { API_PATH, HEALTH_PATH, healthSchema, PRODUCT_VERSION } from '@ecm/core/common';
import { problemSchema } from '@ecm/core/problems';
import { z } from 'zod';
import type { Access, RouteSpec } from './route';

const WHO: Record<Access, string> = {
  public: 'Needs no sign-in.',
  signedIn: 'For any signed-in user or API token, within its rights.',
  person: 'For any signed-in user; not for API tokens.',
  admin: 'For administrators.',
};

export const successStatus = (route: RouteSpec): number =>
  route.status ?? (route.response || route.produces ? 200 : 204);

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  const described = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  delete described.$schema;
  return described;
}

function parameters(place: string, schema: z.ZodType | undefined): object[] {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
    ...(typeof property === 'object' && property.type === 'object' && { style: 'deepObject' }),
  }));
}

const content = (type: string, schema: z.ZodType | undefined, io: 'input' | 'output'): object =>
  schema ? { [type]: { schema: jsonSchema(schema, io) } } : {};

function operation(route: RouteSpec): object {
  const sent = {
    ...content('application/json', route.body, 'input'),
    ...content('multipart/form-data', route.multipart, 'input'),
  };
  const received = {
    ...content('application/json', route.response, 'output'),
    ...(route.produces && { [route.produces]: { schema: { type: 'string', format: 'binary' } } }),
  };
  return {
    operationId: route.name,
    summary: route.summary,
    description: WHO[route.access],
    tags: [route.path.split('/')[1]],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parameters('path', route.params),
      ...parameters('query', route.query),
      ...parameters('header', route.headers),
    ],
    ...((route.body || route.multipart) && { requestBody: { required: true, content: sent } }),
    responses: {
      [successStatus(route)]: { description: 'Done', content: received },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

const health: RouteSpec = {
  name: 'getHealth',
  summary: 'Tell which server this is and which API versions it speaks',
  method: 'GET',
  path: '/health',
  access: 'public',
  response: healthSchema,
};

/** The OpenAPI 3.1 document, made from the same schemas that check the requests. */
export function describeApi(routes: RouteSpec[], basePath: string): object {
  const paths: Record<string, object> = { [HEALTH_PATH]: { get: operation(health) } };
  for (const route of routes) {
    const path = API_PATH + route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'ECM', version: PRODUCT_VERSION },
    servers: [{ url: basePath || '/' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'A refusal, with a stable `code`',
          content: content('application/problem+json', problemSchema, 'output'),
        },
      },
    },
  };
}
