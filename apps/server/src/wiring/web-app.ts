import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Files in these folders have their content's hash in their name. */
const HASHED = /^(_expo|assets)[\\/]/;

/** The policy sources that let the page's own inline scripts run, and no others. */
export function inlineScriptHashes(webRoot: string): string[] {
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8');
  return [...page.matchAll(/<script[^>]*>(.*?)<\/script>/gs)].flatMap(([, script]) =>
    script ? `'sha256-${createHash('sha256').update(script).digest('base64')}'` : [],
  );
}

/** The app routes in the browser, so any path that is neither the API's nor a file's gets its page. */
export const isAppRoute = ({ method, url }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && !/^\/(api|_expo|assets)([/?]|$)|^[^?]*\.\w+(\?|$)/.test(url);

export async function serveWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webRoot,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED.test(relative(webRoot, file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
