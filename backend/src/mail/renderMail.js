import { PALETTE } from '@towfolk/domain/palette';
import escape from 'escape-html';

const { light, dark } = PALETTE;

const FONT = 'font-family:Inter,-apple-system,Helvetica,Arial,sans-serif';

// Clients that strip <style> keep the inline light colors, which `!important` overrides elsewhere.
const DARK_STYLES = `@media (prefers-color-scheme: dark) {
.page { background: ${dark.page} !important }
.card { background: ${dark.card} !important; border-color: ${dark.line} !important; color: ${dark.text} !important }
.brand { color: ${dark.brandText} !important }
.muted { color: ${dark.muted} !important }
}`;

// Outlook applies padding and backgrounds to table cells only.
const renderTable = (rows, style = '') =>
  `<table role="presentation" cellpadding="0" cellspacing="0" style="${style}">${rows.map((cell) => `<tr>${cell}</tr>`).join('\n')}</table>`;

const renderParagraph = (text) =>
  `<p style="margin:12px 0 0;font-size:16px;line-height:24px">${escape(text).replaceAll('\n', '<br>')}</p>`;

function renderButton({ label, url }) {
  const link = `<a href="${escape(url)}" style="display:inline-block;padding:15px 24px;${FONT};font-size:16px;line-height:20px;font-weight:700;color:${light.onBrand};text-decoration:none">${escape(label)}</a>`;
  return renderTable(
    [
      `<td style="border-radius:12px;background:${light.brand};mso-padding-alt:15px 24px">${link}</td>`,
    ],
    'margin-top:24px',
  );
}

const renderFooterLink = ({ label, url }) =>
  `<a class="muted" href="${escape(url)}" style="color:${light.muted}">${escape(label)}</a>`;

function renderHtml({ subject, paragraphs, action, footnote = '', footerLink }) {
  const wordmark = `<td class="brand" style="padding:0 4px 16px;${FONT};font-size:22px;font-weight:800;letter-spacing:-0.5px;color:${light.brandText}">Towfolk</td>`;
  const card = `<td class="card" style="padding:24px;border:1px solid ${light.line};border-radius:16px;background:${light.card};color:${light.text};${FONT};word-break:break-word">
<h1 style="margin:0;font-size:22px;line-height:28px">${escape(subject)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${action ? renderButton(action) : ''}
</td>`;
  const footer = `<td class="muted" style="padding:16px 4px 0;${FONT};font-size:13px;line-height:20px;color:${light.muted}">${escape(footnote)} ${footerLink ? renderFooterLink(footerLink) : ''}</td>`;
  const column = renderTable([wordmark, card, footer], 'width:100%;max-width:520px');
  // The hidden div is the preheader: inbox lists preview it instead of repeating the subject.
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escape(subject)}</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;background:${light.page}">
<div style="display:none">${escape(paragraphs[0])}</div>
${renderTable([`<td align="center" style="padding:24px 16px">${column}</td>`], 'width:100%')}
</body>
</html>`;
}

const formatLink = (link) => link && `${link.label}: ${link.url}`;

const renderText = ({ paragraphs, action, footnote, footerLink }) =>
  [...paragraphs, formatLink(action), footnote, formatLink(footerLink)]
    .filter(Boolean)
    .join('\n\n');

/**
 * Renders plain-text `{ subject, paragraphs, action?, footnote?, footerLink? }` as both MIME parts.
 * `action` and `footerLink` are `{ label, url }`.
 */
export const renderMail = (content) => ({
  subject: content.subject,
  text: renderText(content),
  html: renderHtml(content),
});
