import {
  createManualEntrySchema,
  createSignInSchema,
  extractCodeDigits,
} from '@/utils/formSchemas';
import { createTranslator } from '@/utils/i18n';

const english = createTranslator('en');

describe('the manual entry schema', () => {
  const schema = createManualEntrySchema(english);

  it.each(['abc123', 'A-b_9Z', 'x'.repeat(64), '  GATE_0042 '])('accepts "%s"', (token) => {
    expect(schema.isValidSync({ token })).toBe(true);
  });

  it.each([
    '',
    '      ',
    'abc12',
    ' abc12 ',
    'x'.repeat(65),
    'GATE 0042',
    'GATE.0042',
    'GÄTE_0042',
  ])('refuses "%s"', (token) => {
    expect(schema.isValidSync({ token })).toBe(false);
  });
});

describe('the sign-in schema', () => {
  const schema = createSignInSchema(english);

  it('accepts an email with surrounding spaces', () => {
    expect(schema.isValidSync({ email: ' Guard+1@Example.com ', password: 'x' })).toBe(true);
  });

  it.each(['', 'guard', 'guard@', 'a guard@example.com'])('refuses the email "%s"', (email) => {
    expect(schema.isValidSync({ email, password: 'x' })).toBe(false);
  });

  it('does not trim the password', () => {
    expect(schema.validateSync({ email: 'guard@example.com', password: ' x ' }).password).toBe(
      ' x ',
    );
  });
});

it.each([
  ['481 209', '481209'],
  ['Your code is 481-209.', '481209'],
  ['4812097', '481209'],
  ['048', '048'],
])('extractCodeDigits turns "%s" into "%s"', (text, expectedDigits) => {
  expect(extractCodeDigits(text)).toBe(expectedDigits);
});
