import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readdirSync, readFileSync } from 'node:fs';
import subscriberConfig from '../../modules/leftover-location/expo-module.config.json';
import packageJson from '../../package.json';

registerDynamicLanguage({ kotlin, swift });

const IOS_SUBSCRIBER = 'leftover-location';

type Platform = 'apple' | 'android';

function namesIn(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].flatMap(([, name]) => name ?? []).sort();
}

function declaredInTypeScript(source: string) {
  return {
    module: namesIn(source, /NativeModule<\w+>\('(\w+)'\)/g),
    functions: namesIn(source, /^ {2}(\w+)\(.*\): Promise/gm),
    events: namesIn(source, /event: '(\w+)'/g),
  };
}

function definedNatively(source: string) {
  return {
    module: namesIn(source, /\bName\("(\w+)"\)/g),
    functions: namesIn(source, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g),
    events: namesIn(source, /Events\("(\w+)"\)/g),
  };
}

/** The parser marks what it cannot read as an error, and invents an empty token for what is missing. */
function faultyLines(node: SgNode): number[] {
  const isFaulty = node.kind() === 'ERROR' || node.text() === '';
  return isFaulty ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

function checkSyntax(language: string, source: string, className: string): void {
  const lines = faultyLines(parse(language, source).root());
  assert(
    lines.length === 0,
    `${className} (${language}) has a syntax error at line ${lines.join(', ')}`,
  );
}

function checkSource(language: string, source: string, className: string, typeScript: string) {
  checkSyntax(language, source, className);
  assert.deepEqual(namesIn(source, /class (\w+) ?: Module/g), [className]);

  const defined = definedNatively(source);
  assert.deepEqual(defined, declaredInTypeScript(typeScript));
  assert.deepEqual(namesIn(source, /sendEvent\("(\w+)"/g), defined.events);
}

function checkModule(folder: string): void {
  const read = (file: string) => readFileSync(`modules/${folder}/${file}`, 'utf8');
  const config = JSON.parse(read('expo-module.config.json')) as Record<
    Platform,
    { modules: [string] }
  >;

  const [className] = config.apple.modules;
  checkSource('swift', read(`ios/${className}.swift`), className, read('index.ts'));

  const [kotlinClass] = config.android.modules;
  const source = read(`android/src/main/java/${kotlinClass.replaceAll('.', '/')}.kt`);
  assert.equal(kotlinClass, [...namesIn(source, /^package (.+)/gm), className].join('.'));
  checkSource('kotlin', source, className, read('index.ts'));
}

function checkSubscriber(): void {
  const [className = ''] = subscriberConfig.apple.appDelegateSubscribers;
  const source = readFileSync(`modules/${IOS_SUBSCRIBER}/ios/${className}.swift`, 'utf8');
  checkSyntax('swift', source, className);
  assert.deepEqual(namesIn(source, /class (\w+): ExpoAppDelegateSubscriber/g), [className]);

  // expo-task-manager does not publish the id under which it keeps its tasks.
  const [appId] = namesIn(source, /forAppId: ("\w+")/g);
  const library = globSync('node_modules/expo-task-manager/ios/**/*.swift');
  assert(
    library.some((file) => readFileSync(file, 'utf8').includes(`${appId}`)),
    `expo-task-manager no longer uses ${appId}`,
  );
}

function linkedModules(platform: Platform): string[] {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', platform, '--json'];
  const json = execFileSync(process.execPath, command, { encoding: 'utf8' });
  const { modules } = JSON.parse(json) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

/** All that can be checked without a compiler: syntax, names and linking. */
export function checkModules(): void {
  const leftOutOnAndroid = [IOS_SUBSCRIBER, ...packageJson.expo.autolinking.android.exclude];
  const [apple, android] = [linkedModules('apple'), linkedModules('android')];
  for (const folder of readdirSync('modules')) {
    if (folder === IOS_SUBSCRIBER) checkSubscriber();
    else checkModule(folder);
    assert(apple.includes(folder), `${folder} is not linked on iOS`);
    assert.equal(
      android.includes(folder),
      !leftOutOnAndroid.includes(folder),
      `${folder} on Android`,
    );
  }
}
