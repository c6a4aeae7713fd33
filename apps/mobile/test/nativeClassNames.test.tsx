import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const { rules } = require('./setup/styles.generated.json');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');

/** Matches the props, properties and variables that hold class names. */
const CLASS_HOLDER_PATTERN = /(className|_CLASS|_CLASSES)$/i;

function collectClassNames(node: ts.Node, isInsideHolder: boolean): string[] {
  if (ts.isStringLiteral(node)) {
    const isComparison =
      ts.isBinaryExpression(node.parent) && node.parent.operatorToken.getText().includes('=');
    return isInsideHolder && !isComparison ? node.text.split(' ') : [];
  }
  if (ts.isPropertyAssignment(node) && isInsideHolder) {
    return collectClassNames(node.initializer, true);
  }
  const isHolder = CLASS_HOLDER_PATTERN.test((node as ts.NamedDeclaration).name?.getText() ?? '');
  return node.getChildren().flatMap(child => collectClassNames(child, isInsideHolder || isHolder));
}

function listClassNamesInUse() {
  const classNames = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.tsx') && !fileName.endsWith('.test.tsx'))
    .flatMap(fileName => {
      const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      return collectClassNames(
        ts.createSourceFile(fileName, source, ts.ScriptTarget.Latest, true),
        false,
      );
    });
  return [...new Set(classNames)];
}

const classNames = listClassNamesInUse();

test('the scan finds class names in props, conditions and tables', () => {
  expect(classNames).toEqual(
    expect.arrayContaining(['px-gutter', 'bg-raised', 'bg-streak-subtle']),
  );
});

test('every class name in use compiles to a native style without a warning', () => {
  const hasNativeStyle = (className: string) =>
    rules[className]?.n?.some(rule => rule.d?.length > 0) && !rules[className].warnings?.length;

  expect(classNames.filter(className => !hasNativeStyle(className))).toEqual([]);
});
