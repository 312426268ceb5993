import escapeHtml from 'escape-html';

import type { Mail } from './mail';

export function asText({ subject, heading, paragraphs, code, ...mail }: Mail): string {
  return [
    heading ?? subject,
    ...paragraphs,
    code,
    mail.facts?.map(({ label, value }) => `${label}\n${value}`).join('\n\n'),
    ...(mail.actions ?? []).map(({ label, url }) => `${label}\n${url}`),
    mail.footnote && `-- \n${mail.footnote}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

const SANS = "font-family:'Source Sans 3',-apple-system,'Segoe UI',Roboto,Arial,sans-serif";
const SERIF = "font-family:'Young Serif',Georgia,serif;font-weight:400";
const TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

/** Mail programs that drop the style sheet keep the light colours, which are inline. */
const DARK = `@media (prefers-color-scheme:dark){
.canvas{background:#161419!important}
.card{background:#201D24!important;border-color:#38343E!important}
.ink{color:#F4F1EE!important}.muted{color:#B0AAB6!important}.accent{color:#B9B3FF!important}
.rule{border-color:#38343E!important}.code{background:#2D2957!important}
.main{background:#B9B3FF!important;color:#191447!important;border-color:#B9B3FF!important}}`;

const lines = (text: string): string => escapeHtml(text).replace(/\r\n?|\n/g, '<br>');

/** Tables and inline styles, and no picture or font to fetch: nothing tracks the reader. */
export function asHtml(mail: Mail): string {
  return `<!doctype html>
<html lang="${mail.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(mail.subject)}</title><style>${DARK}</style></head>
<body class="canvas" style="margin:0;background:#FAF9F7">
<div style="display:none">${escapeHtml(mail.paragraphs[0] ?? '')}</div>
<table ${TABLE}><tr><td align="center" style="padding:32px 16px">
<table ${TABLE} style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;${SANS};font-size:17px;line-height:1.45">
<tr><td class="accent" style="padding:0 0 16px;${SERIF};font-size:24px;color:#332C85">Tresse</td></tr>
<tr><td class="card ink" style="padding:28px 24px 16px;background:#FFFFFF;border:1px solid #E2DFDB;border-radius:12px;color:#1B181D">
<h1 style="margin:0 0 16px;${SERIF};font-size:26px;line-height:1.2">${lines(mail.heading ?? mail.subject)}</h1>
${mail.paragraphs.map((text) => `<p style="margin:0 0 16px">${lines(text)}</p>`).join('\n')}
${mail.code ? codeBlock(mail.code) : ''}
${mail.facts?.length ? factsTable(mail.facts) : ''}
${(mail.actions ?? []).map((action, index) => button(action, index === 0)).join('\n')}
</td></tr>
<tr><td class="muted" style="padding:16px 0 0;font-size:13px;color:#5E5964">${lines(mail.footnote ?? '')}</td></tr>
</table></td></tr></table></body></html>`;
}

function codeBlock(code: string): string {
  return `<p class="code accent" style="margin:0 0 24px;padding:16px;background:#E9E7F8;border-radius:12px;color:#332C85;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

function factsTable(facts: NonNullable<Mail['facts']>): string {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr><td class="rule ink" style="padding:10px 0;border-top:1px solid #E2DFDB;color:#1B181D"><div class="muted" style="font-size:13px;color:#5E5964">${escapeHtml(label)}</div>${lines(value)}</td></tr>`,
  );
  return `<table ${TABLE} style="margin:0 0 16px;table-layout:fixed;font-size:17px">${rows.join('')}</table>`;
}

function button({ label, url }: { label: string; url: string }, isMain: boolean): string {
  const look = isMain
    ? 'background:#332C85;border:1px solid #332C85;color:#FFFFFF'
    : 'border:1px solid #858089;color:#332C85';
  return `<a class="${isMain ? 'main' : 'accent'}" href="${escapeHtml(url)}" style="display:block;margin:0 0 12px;padding:12px 16px;border-radius:12px;${look};font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}
