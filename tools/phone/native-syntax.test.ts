import Kotlin from '@tree-sitter-grammars/tree-sitter-kotlin';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';
import { describe, expect, test } from 'vitest';
import { APP } from '../build/paths';

const MODULES = join(APP, 'modules');
const files = readdirSync(MODULES, { recursive: true });

describe.each([
  ['.swift', Swift],
  ['.kt', Kotlin],
])('%s', (extension, grammar) => {
  const parser = new Parser();
  parser.setLanguage(grammar);
  const parses = (source) => !parser.parse(source).rootNode.hasError;

  test.each(files.filter((file) => extname(file) === extension))('%s parses', (file) => {
    const source = readFileSync(join(MODULES, file), 'utf8');
    expect(parses(source)).toBe(true);
    expect(parses(source.replace('{', '(')), 'the same file with a fault').toBe(false);
  });
});
