import type { Language } from '@mortgage-review/core';
import type { FastifyRequest } from 'fastify';

import type { Db } from '../../base/database/tables';
import { ignoreOutage } from '../../base/database/unavailable';
import { languageOf } from '../../base/http/language';

/** Keeps the language for mail. A request that names none of ours says nothing about it. */
export async function noteLanguage(
  db: Db,
  userId: string,
  request: FastifyRequest,
  stored?: Language | null,
) {
  const language = languageOf(request);
  if (language === stored || !request.headers['accept-language']?.toLowerCase().includes(language)) return;
  await db
    .updateTable('users')
    .set({ language })
    .where('id', '=', userId)
    .where('language', 'is distinct from', language)
    .execute()
    .catch(ignoreOutage);
}
