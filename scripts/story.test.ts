import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'story-'));
const file = join(folder, 'articles.jsonl');
afterAll(() => rmSync(folder, { recursive: true }));

const lead = 'Alder is a town in Kent, England.';
const founding = 'Alder was founded by Flemish weavers in the 12th century.';
const food = 'Alder is famous for its cheese.';
const alder = { lang: 'en', title: 'Alder', lead, text: `${lead}\n${founding}` };
const stub = { lang: 'de', title: 'Erle', lead: 'Erle ist ein Dorf.' };
const bothStories = [
  { lang: 'en', title: 'Alder', story: `${lead} ${founding}` },
  { lang: 'de', title: 'Erle', story: null },
];

const jsonLines = (...rows: object[]) => rows.map((row) => `${JSON.stringify(row)}\n`).join('');

function run(args: string[], env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/story.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });
}

function runOn(content: string, flags: string[] = [], env = {}) {
  writeFileSync(file, content);
  return run([file, ...flags], env);
}

test('each article gets one line, in order, with null where the template would speak', () => {
  expect(runOn(jsonLines(alder, stub))).toMatchObject({
    status: 0,
    stdout: jsonLines(...bothStories),
  });
});

test('a byte order mark, Windows line ends and blank lines change nothing', () => {
  const content = `\ufeff${jsonLines(alder, stub).replaceAll('\n', '\r\n\r\n')}`;

  expect(runOn(content).stdout).toBe(jsonLines(...bothStories));
});

test('the command runs without a JIT compiler', () => {
  expect(runOn(jsonLines(alder, stub), [], { NODE_OPTIONS: '--jitless' }).stdout).toBe(
    jsonLines(...bothStories),
  );
});

test('the body is not read when the summary is rich', () => {
  const rich = {
    ...alder,
    lead: `${lead} ${founding} ${food}`,
    text: 'Alder has a gothic castle.',
  };

  expect(JSON.parse(runOn(jsonLines(rich)).stdout).story).toBe(rich.lead);
});

test('the persona changes which facts are told', () => {
  const text = [founding, food, 'Alder has a castle.', 'Alder has a curious goose.'].join('\n');
  const content = jsonLines({ ...alder, text });

  expect(runOn(content).stdout).not.toContain('goose');
  expect(runOn(content, ['--persona', 'wit']).stdout).toContain('goose');
});

test('a Japanese name is printed as it is spoken', () => {
  const rest = 'は、長野県の北部にある町。江戸時代には街道の宿場町として栄えた。';
  const { stdout } = runOn(
    jsonLines({ lang: 'ja', title: '霧野町', lead: `霧野町（きりのまち）${rest}` }),
  );

  expect(JSON.parse(stdout).story).toBe(`きりのまち${rest}`);
});

test.each([
  ['{"lang":', 'not valid JSON'],
  ['{"lang":"en","title":"Alder"}', '"lead" must be a string'],
  [
    '{"lang":"xx","title":"A","lead":""}',
    '"lang" must be one of en, de, fr, es, it, ja, zh, ko, pt, nl',
  ],
])('the line %s fails with its number and its cause', (line, cause) => {
  expect(runOn(`${jsonLines(alder)}\n${line}`)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `error: ${file}, line 3: ${cause}\n`,
  });
});

test('a missing file fails with one line', () => {
  expect(run([join(folder, 'missing.jsonl')])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: cannot read .*missing\.jsonl.*\n$/),
  });
});

test('an unknown persona fails and names the known ones', () => {
  expect(runOn('', ['--persona', 'pirate'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('storyteller, historian, companion, wit'),
  });
});
