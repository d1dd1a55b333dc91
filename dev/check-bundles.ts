// Prints the size of each exported phone bundle, and fails if one contains development code.
import { readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e)\//;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readJson('dist/metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`dist/${bundle}.map`));
  if (!sources.includes('/app-root.tsx')) {
    throw new Error(
      `the ${platform} source map lacks /app-root.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const sizeMb = (statSync(`dist/${bundle}`).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/`);
}
