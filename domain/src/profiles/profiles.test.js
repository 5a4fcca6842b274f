import { formatPhone } from '../accounts/index.js';
import { parsePhone, personalDetailsSchema } from './index.js';

test.each([
  '(512) 555-0142',
  '5125550142',
  '+1 512.555.0142',
  '1-512-555-0142',
  '(+1) 512/555-0142',
  '011 1 512 555 0142',
  'tel:+1-512-555-0142;ext=12',
  'Phone: 512-555-0142 (cell)',
  '512-555-0142, ext. 12',
  '512-555-0142 x12',
  '５１２５５５０１４２',
  '\u202a512\u202f555\u20110142\u202c',
])('%s is one phone number', (typed) => {
  expect(formatPhone(parsePhone(typed))).toBe('(512) 555-0142');
});

test.each([
  '555-0142',
  '512-555-01423',
  '112-555-0142',
  '+44 20 7946 0958',
  '+51 2555 0142',
  '512-555-0142, 512-555-0143',
  'call me',
])('%s is no US phone number', (typed) => {
  expect(parsePhone(typed)).toBeUndefined();
});

test.each(['sam@example.com', '512-555-0142 Sam'])('the name %s is refused', (name) => {
  expect(() => personalDetailsSchema.shape.name.parse(name)).toThrow('out of your name');
});
