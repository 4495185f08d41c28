import type { Language } from '@mortgage-review/core';
import type { FastifyReply } from 'fastify';

const BUTTON =
  'display:block;box-sizing:border-box;width:100%;padding:16px;border:0;border-radius:28px;' +
  'background:#002d72;color:#fff;font:inherit;font-weight:700;text-decoration:none;cursor:pointer';

/**
 * A page outside the app, with one sentence and one button. With no `href` the button posts to the page's own
 * address. Nothing is escaped, so give it only our own texts.
 */
export function sendPage(
  reply: FastifyReply,
  language: Language,
  title: string,
  { label, href }: { label: string; href?: string },
) {
  const button = href
    ? `<a href="${href}" style="${BUTTON}">${label}</a>`
    : `<form method="post"><button style="${BUTTON}">${label}</button></form>`;
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Mortgage Review</title>
<main style="max-width:32rem;margin:auto;padding:32px 16px;font-family:system-ui,sans-serif;text-align:center">
  <h1 style="font-size:1.5rem">${title}</h1>
  ${button}
</main>
</html>`);
}
