import type { ZodType } from 'zod';

import { createIntegerField, createTextField, parseWholeNumber } from './fieldSchemas';

function getErrorMessage(schema: ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

describe('parseWholeNumber', () => {
  test.each(['30', ' 30 ', '030', '۳۰', '٣٠', '३०', '৩০', '๓๐', '၃၀', '３０'])(
    'reads "%s" as 30',
    text => {
      expect(parseWholeNumber(text)).toBe(30);
    },
  );

  test.each(['', '4,5', '4.5', '4 5', '-4', '+4', '1e2', '0x10', '30 min'])(
    'rejects "%s"',
    text => {
      expect(parseWholeNumber(text)).toBeNaN();
    },
  );
});

describe('createIntegerField', () => {
  const bounds = { min: 5, max: 3600 };

  test.each([5, 3600])('accepts the bound %i', value => {
    expect(createIntegerField(bounds).parse(String(value))).toBe(value);
  });

  test.each(['4', '3601', '', 'ten'])('rejects "%s" with a message that names the bounds', text => {
    expect(getErrorMessage(createIntegerField(bounds), text)).toBe(
      'Enter a whole number from 5 to 3,600',
    );
  });

  test.each([null, 0])('returns the blank value %p for blank text', blankValue => {
    expect(createIntegerField(bounds, blankValue).parse('  ')).toBe(blankValue);
  });
});

describe('createTextField', () => {
  const schema = createTextField({ min: 1, max: 3 });

  test('trims the text before it checks the length', () => {
    expect(schema.parse('  abc ')).toBe('abc');
  });

  test('rejects blank text', () => {
    expect(getErrorMessage(schema, '   ')).toBe('Enter a name');
  });

  test('rejects text above the maximum length', () => {
    expect(getErrorMessage(schema, 'abcd')).toBe('Use at most 3 characters');
  });

  test('counts a character outside the BMP once', () => {
    expect(schema.parse('🎸🎸🎸')).toBe('🎸🎸🎸');
  });
});
