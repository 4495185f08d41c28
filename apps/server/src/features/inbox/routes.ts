import { markReadSchema, notificationSchema } from '@mortgage-review/core/schemas';

import { languageOf } from '../../base/http/language';
import { answers, answersNothing, type Api, pageQuery } from '../../base/http/routes';
import type { Services } from '../../base/services';
import { isoTime } from '../../base/support/time';
import type { Alert } from '../alerts/alert';
import { listAlerts, markRead } from '../alerts/queries';
import { withUserLocked } from '../users/queries';
import { describeAlert } from './wording';

export function alertRoutes(api: Api, { db }: Services): void {
  api.get(
    '/notifications',
    {
      schema: {
        summary: 'Alerts, newest first, 100 at a time',
        querystring: pageQuery,
        response: answers(notificationSchema.array()),
      },
    },
    async (request) => {
      const language = languageOf(request);
      const rows = await listAlerts(db, request.userId, request.query.before);
      return rows.map(({ id, type, loanId, facts, sentAt, read }) => {
        const alert: Alert = JSON.parse(facts);
        return {
          id,
          type,
          estimated: 'rateDate' in alert,
          loanId,
          body: describeAlert(alert, language),
          sentAt: isoTime(sentAt),
          read: read === 1,
        };
      });
    },
  );

  api.post(
    '/notifications/read',
    { schema: { summary: 'Mark alerts as read', body: markReadSchema, response: answersNothing } },
    async ({ userId, body }, reply) => {
      await withUserLocked(db, userId, (trx) => markRead(trx, userId, body.ids));
      return reply.status(204).send();
    },
  );
}
