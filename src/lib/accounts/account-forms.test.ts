import { applyCodeInput, emailFormSchema, extractCode, profileFormSchema } from './account-forms';

describe('extractCode', () => {
  it.each([
    ['04', '04'],
    ['042917', '042917'],
    [' 042 917\n', '042917'],
    ['042-917', '042917'],
    ['０４２９１７', '042917'],
    ['0429175', '042917'],
    ['Valid for 10 minutes: your code is 042917.', '042917'],
    ['no digits', ''],
  ])('reads %j as %j', (text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
  });
});

describe('applyCodeInput', () => {
  it.each([
    ['04', '042', '042'],
    ['04', '0', '0'],
    ['04', '04042917', '042917'],
    ['04', '731552', '731552'],
  ])('changes %j with the input %j to %j', (previousCode, text, expectedCode) => {
    expect(applyCodeInput(previousCode, text)).toBe(expectedCode);
  });
});

describe('emailFormSchema', () => {
  it.each([
    [' Mara@Example.com ', 'mara@example.com'],
    ["o'neil+clay@example.co.uk", "o'neil+clay@example.co.uk"],
    ['info@töpferei.example', 'info@töpferei.example'],
  ])('reads %j as %j', (email, expectedEmail) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: expectedEmail });
  });

  it.each(['', 'mara', 'mara@', 'mara lind@example.com'])('rejects %j', (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  });
});

describe('profileFormSchema', () => {
  it.each(['   ', 'a'.repeat(51)])('rejects the displayName %j', (displayName) => {
    expect(profileFormSchema.safeParse({ displayName }).success).toBe(false);
  });
});
