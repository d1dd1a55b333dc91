import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_DISPLAY_NAME_LENGTH = 50;
export const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: INVALID_EMAIL_MESSAGE })),
});

export const profileFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter the name that other potters will see.')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

/** Returns the code in a pasted message or in "123 456", or else the digits typed so far. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const candidate = /\b\d{3}[\s-]?\d{3}\b/.exec(normalizedText)?.[0] ?? normalizedText;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Returns the code after its input changed to `text`. A pasted code replaces the typed digits. */
export function applyCodeInput(previousCode: string, text: string): string {
  const appendedCode = text.startsWith(previousCode)
    ? extractCode(text.slice(previousCode.length))
    : '';
  return appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text);
}
