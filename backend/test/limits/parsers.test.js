import fc from 'fast-check';
import { anyFragmentText, PARSERS, repeatToLength } from '../support/parsers.js';

describe.each(Object.entries(PARSERS))('the parser of %s', (_name, [parse, maxLength]) => {
  const expectNoError = (text) => {
    expect(() => parse(text)).not.toThrow();
  };

  test('throws on no short text', () => {
    const anyText = fc.oneof(anyFragmentText(12), fc.string({ unit: 'binary' }));
    fc.assert(fc.property(anyText, expectNoError), { numRuns: 500 });
  });

  test('throws on no pattern repeated to its length limit', () => {
    const anyText = anyFragmentText(4).map((pattern) => repeatToLength(pattern, maxLength));
    fc.assert(fc.property(anyText, expectNoError), { numRuns: 30 });
  });
});
