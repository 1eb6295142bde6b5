/** Writes server/openapi.json and the app's API types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';

const ROOT = path.resolve(__dirname, '..');
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'holdall', 'openapi'],
    { cwd: ROOT, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const types = await openapiTS(document, { defaultNonNullable: false });
  return {
    'server/openapi.json': document,
    'data/api/schema.generated.ts': HEADER + astToString(types),
  };
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [name, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT, name);
    if (!isCheck) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${name} is stale. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
