import type { Language } from '@mortgage-review/core';

import { TEXTS } from './texts';

const STYLE = `
*{box-sizing:border-box}
body{margin:0;background:#f8f9ff;color:#0f172a;font:0.9375rem/1.5 Manrope,system-ui,sans-serif;overflow-wrap:anywhere}
header,main{display:grid;gap:16px;max-width:32rem;margin:auto;padding:16px 16px 0}
main{padding-bottom:32px}
nav{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between}
nav strong{color:#002d72;font-size:1.125rem}
a{color:#00668a;padding:11px 0}
h1,h2,p{margin:0}
h1{font-size:1.5rem;line-height:1.25}
h2{font-size:1rem}
form{display:grid;gap:12px;padding:16px;border:1px solid #e2e8f0;border-radius:16px;background:#fff}
label{font-size:0.8125rem;font-weight:700;margin-bottom:-8px}
input,button{width:100%;min-height:48px;padding:8px 16px;font:inherit}
input{border:1px solid #747782;border-radius:12px}
button{border:1px solid #002d72;border-radius:24px;background:#002d72;color:#fff;font-weight:700;cursor:pointer}
button:active{opacity:.8}
button.outline{background:#fff;color:#002d72}
:focus-visible{outline:2px solid #00668a;outline-offset:2px}
.demo,.done{padding:12px 16px;border-radius:12px;font-weight:700}
.demo{background:#fff6da}
.done{background:#f0fdf4;color:#046d40;border:1px solid}
.quiet{color:#566377}
.error{color:#ba1a1a}`;

export const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export interface Page {
  title: string;
  content: string;
}

/** `query` is what the page needs to be shown again in the other language. */
export function framed({ title, content }: Page, language: Language, query: Record<string, string>): string {
  const texts = TEXTS[language];
  const other = language === 'sv' ? 'en' : 'sv';
  const otherHref = escaped(`?${new URLSearchParams({ ...query, lang: other })}`);
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${texts.bank}</title>
<style>${STYLE}</style>
<header>
  <nav><strong>${texts.bank}</strong><a href="${otherHref}" lang="${other}">${texts.otherLanguage}</a></nav>
  <p class="demo">${texts.notice}</p>
</header>
<main><h1>${title}</h1>${content}</main>
</html>`;
}
