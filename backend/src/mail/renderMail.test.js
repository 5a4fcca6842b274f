import { renderMail } from './renderMail.js';

test('markup in any field is escaped in the HTML part', () => {
  const markup = '"><b>x</b>';
  const link = { label: markup, url: markup };
  const { html } = renderMail({
    subject: markup,
    paragraphs: [markup],
    action: link,
    footnote: markup,
    footerLink: link,
  });
  expect(html).toContain('&lt;b&gt;x&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('the text part holds the paragraphs and links unescaped', () => {
  const { text } = renderMail({
    subject: 'A request',
    paragraphs: ['<b>x</b> & 2″ ball'],
    action: { label: 'Answer', url: 'towfolk://trips/1' },
  });
  expect(text).toBe('<b>x</b> & 2″ ball\n\nAnswer: towfolk://trips/1');
});
