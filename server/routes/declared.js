// Each route declares its request and its replies as Valibot schemas, and Fastify holds it to them.
import * as v from 'valibot';
import { Refusal } from '../refusal.js';

const ErrorReply = v.object({ error: v.string() });

/** The replies that any route can give. */
export const FAILURES = { '4xx': ErrorReply, '5xx': ErrorReply };

export const NO_BODY = v.undefined();

/** @param {unknown} schema */
const asValibot = (schema) => /** @type {v.GenericSchema} */ (schema);

/** @type {import('fastify').FastifySchemaCompiler<unknown>} */
export const checkRequest =
  ({ schema }) =>
  (input) => {
    const result = v.safeParse(asValibot(schema), input, { abortEarly: true });
    return result.success
      ? { value: result.output }
      : { error: new Refusal(400, result.issues[0].message) };
  };

/** What a schema does not name is not sent. @type {import('fastify').FastifySerializerCompiler<unknown>} */
export const writeReply =
  ({ schema }) =>
  (reply) =>
    JSON.stringify(v.parse(asValibot(schema), reply));
