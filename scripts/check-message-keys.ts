// Fails when an English message is used nowhere. A key counts as used when a string or template literal matches it.
import { readFileSync } from 'node:fs';

import ts from 'typescript';

import { en as appCatalog } from '@/locales/app/en';
import { en as serverCatalog } from '@/locales/server/en';

/** app.config.ts reads this namespace as an object. */
const CONFIG_NAMESPACE = 'permissionTexts.';

function listKeys(catalog: object, prefix = ''): string[] {
  return Object.entries(catalog).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' || ('one' in value && 'other' in value)
      ? prefix + name
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** Returns a pattern for each literal that starts like a key. A template's expressions match any text. */
function listKeyPatterns(filePaths: string[]): RegExp[] {
  const patterns: RegExp[] = [];
  function visitNode(node: ts.Node): void {
    const parts = ts.isTemplateExpression(node)
      ? [node.head.text, ...node.templateSpans.map((span) => span.literal.text)]
      : ts.isStringLiteralLike(node)
        ? [node.text]
        : [];
    if (/^\w+\.[\w.:*]*$/.test(parts.join('*'))) patterns.push(new RegExp(`^${parts.join('.+')}$`));
    ts.forEachChild(node, visitNode);
  }
  for (const filePath of filePaths)
    visitNode(ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest));
  return patterns;
}

function listUnusedKeys(catalog: object, directories: string[]): string[] {
  const filePaths = directories.flatMap((directory) =>
    ts.sys.readDirectory(directory, ['.ts', '.tsx'], ['**/*.test.*', '**/generated']),
  );
  const patterns = listKeyPatterns(filePaths);
  return listKeys(catalog).filter(
    (key) => !key.startsWith(CONFIG_NAMESPACE) && !patterns.some((pattern) => pattern.test(key)),
  );
}

// A BillingService rejects with its own messages, and the only one that can fail is the fake store.
const unusedKeys = [
  ...listUnusedKeys(appCatalog, ['app', 'components', 'hooks', 'db', 'services', 'lib', 'media-engine', 'dev/billing']),
  ...listUnusedKeys(serverCatalog, ['server']),
];
if (unusedKeys.length > 0) {
  console.error(`Unused message keys:\n${unusedKeys.join('\n')}`);
  process.exitCode = 1;
}
