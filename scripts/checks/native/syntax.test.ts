import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { Language, Parser, type Node } from 'web-tree-sitter';

import { PROJECT_DIRECTORY } from '../expoCli';

const SOURCE_DIRECTORIES = ['modules', 'plugins'];

const GRAMMARS = [
  { extension: '.kt', wasmPath: require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm') },
  {
    extension: '.swift',
    wasmPath: require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
  },
];

function listSourcePaths(extension: string): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((entryPath) => entryPath.endsWith(extension))
      .map((entryPath) => path.join(directory, entryPath)),
  );
}

function findErrorLineNumbers(node: Node | null): number[] {
  if (!node?.hasError) return [];
  const lineNumbers = node.children.flatMap(findErrorLineNumbers);
  return lineNumbers.length > 0 ? lineNumbers : [node.startPosition.row + 1];
}

function parseSource(parser: Parser, source: string): Node {
  const tree = parser.parse(source);
  if (!tree) throw new Error('Parser.parse returned no tree');
  return tree.rootNode;
}

for (const { extension, wasmPath } of GRAMMARS) {
  describe(`Syntax of ${extension} files`, () => {
    let parser: Parser;

    before(async () => {
      await Parser.init();
      parser = new Parser().setLanguage(await Language.load(wasmPath));
    });

    it('detects an unclosed brace', () => {
      assert.deepEqual(findErrorLineNumbers(parseSource(parser, 'class Unclosed {')), [1]);
    });

    for (const sourcePath of listSourcePaths(extension)) {
      it(`finds no line with an error in ${sourcePath}`, () => {
        const source = readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8');

        assert.deepEqual(findErrorLineNumbers(parseSource(parser, source)), []);
      });
    }
  });
}
