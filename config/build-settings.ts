import { z } from 'zod';

const developmentSchema = z.object({
  WAREBOARD_API_URL: z.url({ protocol: /^https?$/ }).optional(),
  WAREBOARD_CONTACT_EMAIL: z.email().optional(),
});

const releaseSchema = z.object({
  WAREBOARD_API_URL: z.url({ protocol: /^https$/, error: 'A release build requires an HTTPS URL' }),
  WAREBOARD_CONTACT_EMAIL: z.email({ error: 'A release build requires an email address' }),
});

interface BuildSettings {
  apiUrl?: string;
  contactEmail?: string;
}

/**
 * Throws if `environment` lacks a value that a release needs. Only the build machine sets
 * EAS_BUILD_PROFILE. A variable in eas.json would fail every build, because EAS CLI reads the app
 * config once before it loads the other variables.
 */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const { EAS_BUILD_PROFILE: profile = 'development' } = environment;
  const schema = profile === 'development' ? developmentSchema : releaseSchema;
  const { data, error } = schema.safeParse(environment);
  if (error) throw new Error(z.prettifyError(error));
  return {
    apiUrl: data.WAREBOARD_API_URL?.replace(/\/+$/, ''),
    contactEmail: data.WAREBOARD_CONTACT_EMAIL,
  };
}
