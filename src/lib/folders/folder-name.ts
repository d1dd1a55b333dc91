import { z } from 'zod';

import { normalizeText } from '@/lib/text/normalize-text';

const MAX_FOLDER_NAME_LENGTH = 60;

export interface FolderNameValues {
  name: string;
}

/** Returns the rules for a folder's name, given the names of the other folders. */
export function buildFolderNameSchema(
  otherNames: readonly string[],
): z.ZodType<FolderNameValues, FolderNameValues> {
  const otherKeys = otherNames.map(normalizeText);
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give the folder a name.')
      .max(MAX_FOLDER_NAME_LENGTH, `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`)
      .refine(
        (name) => !otherKeys.includes(normalizeText(name)),
        'You already have a folder with this name.',
      ),
  });
}
