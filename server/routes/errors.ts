import { invalidValue, RefusalError, refusalStatus, type Refusal } from "@tackline/rules";
import type { FastifyError, FastifyInstance } from "fastify";
import { ZodError } from "zod";

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error instanceof ZodError) return invalidValue(error);
  if (error.statusCode === refusalStatus.tooLarge) return { code: "tooLarge" };
  if (error.statusCode === refusalStatus.tooManyTries) return { code: "tooManyTries" };
  return { code: (error.statusCode ?? 500) < 500 ? "invalid" : "serverFault" };
}

/** Every error leaves as `{ code, field? }`, and never with our own details. */
export function answerErrorsWithRefusals(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refusalFor(error);
    if (refusal.code === "serverFault") request.log.error({ err: error }, "Request failed");
    return reply.status(refusalStatus[refusal.code]).send(refusal);
  });
  app.setNotFoundHandler(() => {
    throw new RefusalError("notFound");
  });
}
