import { type Language, LANGUAGES } from '@mortgage-review/core';
import type { FastifyRequest } from 'fastify';

/** The one of our languages that Accept-Language ranks highest, else English. */
export function languageOf({ headers }: FastifyRequest): Language {
  let best: Language = 'en';
  let bestWeight = 0;
  for (const range of headers['accept-language']?.toLowerCase().split(',') ?? []) {
    const [, tag, quality = 1] = /^\s*([a-z]+)[^;]*(?:;\s*q=([\d.]+))?/.exec(range) ?? [];
    const language = LANGUAGES.find((ours) => ours === tag);
    if (language && Number(quality) > bestWeight) [best, bestWeight] = [language, Number(quality)];
  }
  return best;
}
