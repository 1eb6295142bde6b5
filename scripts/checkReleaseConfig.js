/**
 * Stops a release build whose configuration cannot work in production.
 * Gradle and Xcode run it with the path of app.json as the argument.
 */
const { readFileSync } = require('node:fs');
const { z } = require('zod');

const releaseConfigSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https$/, error: 'A release requires an https:// URL' })
    .regex(/[^/]$/, 'The URL must not end with a slash'),
  linkDomain: z
    .hostname('Expected a host name without a scheme or path, or null')
    .nullable(),
});

const configPath = process.argv[2];
const result = releaseConfigSchema.safeParse(
  JSON.parse(readFileSync(configPath, 'utf8')),
);
if (!result.success) {
  console.error(`error: ${configPath}\n${z.prettifyError(result.error)}`);
  process.exitCode = 1;
}
