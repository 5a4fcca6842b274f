import { PALETTE } from '@towfolk/domain/palette';
import escape from 'escape-html';

const variables = (colors) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

/** The frame of the dev tools' small pages. `body` is HTML. */
export const page = (title, body) => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(title)}</title><link rel="icon" href="data:,">
<style>
:root{color-scheme:light dark;${variables(PALETTE.light)}}
@media (prefers-color-scheme:dark){:root{${variables(PALETTE.dark)}}}
body{max-width:720px;margin:auto;padding:20px;background:var(--page);color:var(--text);font:15px/1.4 Inter,system-ui,sans-serif}
a{color:var(--brandText)}small{display:block;color:var(--muted);font-size:13px}
.card{display:block;margin:12px 0;padding:16px;border:1px solid var(--line);border-radius:16px;background:var(--card);color:inherit;text-decoration:none}
button,input{min-height:44px;box-sizing:border-box;margin:4px 4px 4px 0;padding:0 16px;border:1px solid var(--line);border-radius:12px;font:inherit}
button{background:var(--brand);color:var(--onBrand);font-weight:700;cursor:pointer}
label,label input{display:block;width:100%}td{padding:4px 16px 4px 0}pre{white-space:pre-wrap}
</style>
<h1>${escape(title)}</h1>${body}</html>`;
