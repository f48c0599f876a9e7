// Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
  process.exit(2);
}

const { status } = spawnSync('npx', ['playwright', 'test', '--project=screenshots', ...playwrightArguments], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
});
process.exitCode = status ?? 1;
