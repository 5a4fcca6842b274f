import { PALETTE } from '@towfolk/domain/palette';
import escape from 'escape-html';

const colors = PALETTE.light;

const paragraph = (text) =>
  `<p style="margin:0 0 16px;line-height:1.5;white-space:pre-line">${escape(text)}</p>`;

const button = ({ label, url }) =>
  `<a href="${escape(url)}" style="display:inline-block;padding:14px 24px;border-radius:12px;background:${colors.brand};color:${colors.onBrand};font-weight:700;text-decoration:none">${escape(label)}</a>`;

export function renderMail({ subject, paragraphs, action, footnote = '' }) {
  const text = [...paragraphs, action && `${action.label}: ${action.url}`, footnote];
  const html = `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px;background:${colors.page};color:${colors.text};font:15px Inter,Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:auto">
<p style="font-size:20px;font-weight:800;color:${colors.brandText}">Towfolk</p>
<div style="padding:24px;border:1px solid ${colors.line};border-radius:16px;background:${colors.card}">
<h1 style="margin:0 0 16px;font-size:20px">${escape(subject)}</h1>
${paragraphs.map(paragraph).join('\n')}
${action ? button(action) : ''}
</div>
<p style="font-size:13px;color:${colors.muted}">${escape(footnote)}</p>
</div></body></html>`;
  return { subject, text: text.filter(Boolean).join('\n\n'), html };
}
