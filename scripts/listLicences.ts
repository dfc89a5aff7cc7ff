import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dependencies } from '../package.json';

const OUTPUT = 'src/screens/about/licences.json';

const libraries = Object.keys(dependencies).map((name) => {
  const read = (file: string) => readFileSync(`node_modules/${name}/${file}`, 'utf8');
  const { license } = JSON.parse(read('package.json')) as { license: string };
  const file = readdirSync(`node_modules/${name}`).find((entry) => /^licen[cs]e/i.test(entry));
  return { name, licence: license, notice: file ? read(file).trim() : license };
});

writeFileSync(OUTPUT, `${JSON.stringify(libraries, null, 2)}\n`);
console.log(`${OUTPUT}: ${libraries.length} libraries`);
