// Fails if regenerating the API files or the migrations changes anything.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

function readGeneratedFiles(): string {
  const apiFiles = readdirSync('src/api/generated').map((name) => `src/api/generated/${name}`);
  return ['server/openapi.json', 'server/migrations/meta/_journal.json', ...apiFiles]
    .map((path) => readFileSync(path, 'utf8'))
    .join('');
}

const contentBefore = readGeneratedFiles();
execSync('npm run --silent generate:api && npm run --silent generate:migration --prefix server');
if (readGeneratedFiles() !== contentBefore) {
  console.error('The API files or the migrations were out of date and have been regenerated. Commit them.');
  process.exit(1);
}
