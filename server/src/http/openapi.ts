import type {Access, Route} from '@chalkspot/core/contract/route';
import {errorBodySchema} from '@chalkspot/core/contract/schemas';
import swagger from '@fastify/swagger';
import {jsonSchemaTransform} from '@fastify/type-provider-zod';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {z} from 'zod';

const SECURITY_BY_ACCESS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  anyMember: [{accessToken: []}],
  activeMember: [{accessToken: []}],
  office: [{officeKey: []}],
  turnstile: [{entryKey: []}],
};

const binarySchema = z.unknown().meta({type: 'string', format: 'binary'});

const getSuccessSchemas = ({
  response,
  download,
}: Route): Record<number, z.ZodType> => {
  if (download) {
    return {200: binarySchema};
  }
  return response ? {200: response} : {204: z.undefined()};
};

/** Returns the schema from which Fastify validates, serialises and documents `route`. */
export const buildRouteSchema = (route: Route): FastifySchema => ({
  summary: route.summary,
  security: SECURITY_BY_ACCESS[route.access],
  ...(route.params && {params: route.params}),
  ...(route.query && {querystring: route.query}),
  ...(route.body && {body: route.body}),
  ...(route.upload && {
    body: binarySchema,
    consumes: route.upload.contentTypes,
  }),
  ...(route.download && {produces: [route.download]}),
  response: {...getSuccessSchemas(route), '4xx': errorBodySchema},
});

export const registerOpenApi = async (app: FastifyInstance): Promise<void> => {
  const bearerScheme = {type: 'http', scheme: 'bearer'} as const;
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Chalkspot', version: '1'},
      components: {
        securitySchemes: {
          accessToken: bearerScheme,
          officeKey: bearerScheme,
          entryKey: bearerScheme,
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {summary: 'This document'}}, () =>
    app.swagger(),
  );
};
