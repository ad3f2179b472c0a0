import { Ajv2020 } from 'ajv/dist/2020.js';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { routes } from '../../src/routes.js';

const DOCUMENT_ID = 'openapi';

const document = createOpenApiDocument();
const ajv = new Ajv2020({ strict: false });
ajvFormats.default(ajv);
ajv.addSchema(document, DOCUMENT_ID);

interface DocumentedResponse {
  content?: Record<string, { schema?: { $ref: string } }>;
}

/** Runs on every response of the suite, so the OpenAPI file cannot drift from the behaviour. */
export function assertMatchesContract(method: string, url: string, response: Response): void {
  const path = url.split('?')[0] ?? '';
  const operation = routes.find(
    (route) =>
      route.operation.method === method &&
      new RegExp(`^${route.operation.path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(path),
  )?.operation;
  if (!operation || response.status === 500) return;

  const label = `${method} ${operation.path} answered ${response.status} ${response.text}`;
  const responses = document.paths?.[operation.path]?.[operation.method]?.responses;
  const documented = responses?.[response.status] as DocumentedResponse | undefined;
  if (!documented) throw new Error(`${label}, which is not a documented status`);

  const schema = documented.content?.[response.type]?.schema;
  if (schema && !ajv.validate(`${DOCUMENT_ID}${schema.$ref}`, response.body)) {
    throw new Error(`${label}, but ${ajv.errorsText()}`);
  }
}
