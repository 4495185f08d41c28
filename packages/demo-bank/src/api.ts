import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Consent, Consents } from './consents';
import { PAGES, signingPage } from './pages/routes';

const CONSENTS = '/v2/consents/account-access';
const AUTHORISATION = 'signing';
const UNATTENDED_READS_A_DAY = 4;

const termsSchema = z.object({
  access: z.object({ loans: z.array(z.object({ rights: z.array(z.string()) })) }),
  validTo: z.iso.date(),
});

class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    text: string,
  ) {
    super(text);
  }
}

export const errorBody = (code: string, text?: string) => ({
  apiClientMessages: [{ category: 'ERROR', code, text }],
});

function requiredHeader({ headers }: FastifyRequest, name: string): string {
  const value = headers[name.toLowerCase()];
  if (typeof value !== 'string') throw new Refusal(400, 'FORMAT_ERROR', `${name} is missing.`);
  return value;
}

type ConsentRequest = FastifyRequest<{ Params: { id: string } }>;

/** The part of Berlin Group openFinance v2 that reading loans takes. */
export function apiRoutes(
  app: FastifyInstance,
  consents: Consents,
  accountsOf: (consent: Consent) => unknown,
) {
  function known(consentId: string, statusCode = 403): Consent {
    const consent = consents.withId(consentId);
    if (!consent) throw new Refusal(statusCode, 'CONSENT_UNKNOWN', 'The consent is not known.');
    return consent;
  }

  function countUnattendedRead(consent: Consent): void {
    const day = consents.today();
    const count = consent.unattendedReads.day === day ? consent.unattendedReads.count : 0;
    if (count >= UNATTENDED_READS_A_DAY)
      throw new Refusal(429, 'ACCESS_EXCEEDED', "Today's reads without the customer are used up.");
    consents.update(consent, { unattendedReads: { day, count: count + 1 } });
  }

  app.addHook('onRequest', async (request, reply) => {
    reply.header('X-Request-ID', requiredHeader(request, 'X-Request-ID'));
  });

  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    reply
      .code(error.statusCode ?? 500)
      .send(error instanceof Refusal ? errorBody(error.code, error.message) : errorBody('FORMAT_ERROR')),
  );

  app.post(CONSENTS, async (request, reply) => {
    requiredHeader(request, 'PSU-IP-Address');
    const { data: terms } = termsSchema.safeParse(request.body);
    if (!terms) throw new Refusal(400, 'FORMAT_ERROR', 'A consent needs access.loans and validTo.');
    const isLogin = request.headers['client-sca-approach-preference'] === 'redirect';
    const returnUrl = isLogin ? requiredHeader(request, 'Client-Redirect-URI') : undefined;
    // This bank has no customers, so only the consent that is renewed can say whose loans are meant.
    const renewed = consents.withId(String(request.headers['consent-id']));
    const consentId = consents.add(terms.validTo, returnUrl, renewed);
    const _links = { startAuthorisation: { href: `${CONSENTS}/${consentId}/authorisations` } };
    return reply.code(201).send({ consentStatus: 'received', consentId, _links });
  });

  app.post(`${CONSENTS}/:id/authorisations`, async ({ params: { id } }: ConsentRequest, reply) => {
    const { token, returnUrl } = known(id);
    const scaStatus = { href: `${CONSENTS}/${id}/authorisations/${AUTHORISATION}` };
    const entry = returnUrl
      ? { _links: { scaStatus, scaRedirect: { href: `${PAGES}/${signingPage(token)}` } } }
      : { _links: { scaStatus }, challengeData: { data: [token] } };
    return reply.code(201).send({ scaStatus: 'started', authorisationId: AUTHORISATION, ...entry });
  });

  app.get(`${CONSENTS}/:id/authorisations/${AUTHORISATION}`, async ({ params }: ConsentRequest) =>
    consents.signingOf(known(params.id)),
  );

  app.get(`${CONSENTS}/:id/status`, async ({ params }: ConsentRequest) => ({
    consentStatus: consents.statusOf(known(params.id)),
  }));

  app.delete(`${CONSENTS}/:id`, async ({ params }: ConsentRequest, reply) => {
    known(params.id);
    consents.remove(params.id);
    return reply.code(204).send();
  });

  app.get('/v2/loans', async (request) => {
    const consent = known(requiredHeader(request, 'Consent-ID'), 400);
    const status = consents.statusOf(consent);
    if (status === 'expired') throw new Refusal(401, 'CONSENT_EXPIRED', 'The consent has expired.');
    if (status !== 'valid') throw new Refusal(401, 'CONSENT_INVALID', 'The consent is not signed.');
    if (!request.headers['psu-ip-address']) countUnattendedRead(consent);
    return { accounts: accountsOf(consent) };
  });
}
