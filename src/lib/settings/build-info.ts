import Constants from 'expo-constants';
import { z } from 'zod';

const buildInfoSchema = z.object({
  version: z.string().optional(),
  apiUrl: z.string().optional(),
  contactEmail: z.string().optional(),
});

/** Returns the values that app.config.ts embeds. A development build can lack any of them. */
export function getBuildInfo(): z.infer<typeof buildInfoSchema> {
  return buildInfoSchema.parse({
    ...Constants.expoConfig?.extra,
    version: Constants.expoConfig?.version,
  });
}
