import { describe, expect, it } from 'vitest';
import { codeSchema, emailSchema } from './auth.ts';

describe('codeSchema', () => {
  it.each([
    'ABCDE-FGHJK',
    ' abcde fghjk\n',
    'ABCDE–FGHJK',
    'ＡＢＣＤＥ－ＦＧＨＪＫ',
    'https://api.example.com/invite?code=ABCDE-FGHJK&utm_source=mail',
    'daybyday://join/ABCDE-FGHJK',
  ])('reads %j', (input) => {
    expect(codeSchema.parse(input)).toBe('ABCDEFGHJK');
  });

  it('rejects input without a letter or a digit', () => {
    expect(codeSchema.safeParse(' - ').success).toBe(false);
  });
});

describe('emailSchema', () => {
  it('ignores letter case and surrounding spaces', () => {
    expect(emailSchema.parse("\u00a0Sam.O'Neill+Trips@Example.com ")).toBe(
      "sam.o'neill+trips@example.com",
    );
  });

  it.each(['sam', 'sam@example', 'sam@example.com kim@example.com'])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});
