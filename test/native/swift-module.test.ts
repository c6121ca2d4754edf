import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';
import { APP, runExpoTool } from './app-copy';

const MODULE = path.join(APP, 'modules/font-registrar');
const read = (file: string) => fs.readFileSync(path.join(MODULE, file), 'utf8');
const swiftFiles = fs.readdirSync(path.join(MODULE, 'ios')).filter((file) => file.endsWith('.swift'));

let parser: Parser;

beforeAll(async () => {
  await Parser.init();
  const grammar = createRequire(import.meta.url).resolve(
    '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
  );
  parser = new Parser().setLanguage(await Language.load(grammar));
});

// Syntax only: checking types takes Apple's SDK.
test.each(swiftFiles)('%s parses, and would not with a brace missing', (file) => {
  const source = read(`ios/${file}`);
  expect(parser.parse(source)?.rootNode.hasError).toBe(false);
  expect(parser.parse(source.replace('{', ''))?.rootNode.hasError).toBe(true);
});

test('the binding declares the functions that the Swift defines, with the same arguments', () => {
  const signature = (name: string, parameters: string, isAsync: boolean) => ({
    name,
    isAsync,
    parameters: [...parameters.matchAll(/(\w+):/g)]
      .map(([, label]) => label)
      .filter((label) => label !== 'promise'),
  });
  const defined = [
    ...read('ios/FontRegistrarModule.swift').matchAll(/(Async)?Function\("(\w+)"\) \{ \((.*?)\)/g),
  ];
  const declared = [...read('index.ts').matchAll(/^ {2}(\w+)\((.*)\): (Promise)?/gm)];

  expect(defined).not.toHaveLength(0);
  expect(
    declared.map(([, name, parameters, promise]) => signature(name, parameters, Boolean(promise))),
  ).toEqual(defined.map(([, async, name, parameters]) => signature(name, parameters, Boolean(async))));
});

test('autolinking finds the module for iOS alone', async () => {
  async function linked(platform: string) {
    const { stdout } = await runExpoTool(APP, [
      'expo-modules-autolinking',
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    return JSON.parse(stdout).modules.find(
      ({ packageName }: { packageName: string }) => packageName === 'font-registrar',
    );
  }
  expect(await linked('apple')).toMatchObject({
    pods: [{ podName: 'FontRegistrar' }],
    modules: [{ class: 'FontRegistrarModule' }],
  });
  expect(await linked('android')).toBeUndefined();
});
