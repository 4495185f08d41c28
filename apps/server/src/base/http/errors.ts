import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseOutage } from '../database/unavailable';
import type { Log } from '../support/log';
import { languageOf } from './language';
import { invalidInput, refusal, Refused } from './refusals';

function refusalFor(error: FastifyError): Refused {
  // A path with an impossible id names nothing.
  if (error.validationContext === 'params') return refusal('not_found');
  if (error.validation) {
    return invalidInput(
      error.validation.map(({ instancePath, message }) => ({
        path: instancePath.split('/').slice(1),
        message,
      })),
    );
  }
  if (error.statusCode === 413) return refusal('too_large');
  if (error.statusCode && error.statusCode < 500) return refusal('unreadable_request');
  return refusal(isDatabaseOutage(error) ? 'database_unavailable' : 'server_error');
}

/** Whatever went wrong, the answer is a refusal in the user's language. */
export const errorHandler =
  (log: Log) => (error: FastifyError | Refused, request: FastifyRequest, reply: FastifyReply) => {
    const refused = error instanceof Refused ? error : refusalFor(error);
    if (refused !== error && refused.status >= 500)
      log.failure(`${request.method} ${request.routeOptions.url}`, error);
    void reply
      .status(refused.status)
      .header('cache-control', 'no-store')
      .send(refused.inWords(languageOf(request)));
  };
