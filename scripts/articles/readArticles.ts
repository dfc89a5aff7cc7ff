import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { LANGUAGES } from '../../src/languages/language';

const articleSchema = z.object(
  {
    lang: z.enum(LANGUAGES, `"lang" must be one of ${LANGUAGES.join(', ')}`),
    title: z.string('"title" must be a string'),
    lead: z.string('"lead" must be a string'),
    text: z.string('"text" must be a string when it is given').nullish(),
    set: z.string().optional().catch(undefined),
  },
  'expected an object with "lang", "title" and "lead"',
);

export type Article = z.infer<typeof articleSchema>;

/** Reads one article a line. An error's message is one line that names the place and the cause. */
export function readArticles(path: string): Article[] {
  // Trimming also removes a byte order mark and a carriage return.
  const lines = readText(path)
    .split('\n')
    .map((line) => line.trim());
  return lines.flatMap((line, index) =>
    line ? parseArticle(line, `${path}, line ${index + 1}`) : [],
  );
}

function readText(path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (cause) {
    throw new Error(`cannot read ${path}: ${(cause as Error).message}`, { cause });
  }
}

function parseArticle(line: string, place: string): Article {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (cause) {
    throw new Error(`${place}: not valid JSON`, { cause });
  }
  const { data, error } = articleSchema.safeParse(json);
  if (error) throw new Error(`${place}: ${error.issues.map(({ message }) => message).join('; ')}`);
  return data;
}
