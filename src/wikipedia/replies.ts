import { z } from 'zod';
import type { Point } from '../places/geo';

/** An article that has coordinates. */
export interface Spot extends Point {
  title: string;
  /** Such as `city` or `river`. Editors set it, so it is only a hint. */
  type?: string | null;
}

// The action API reports errors with HTTP 200.
const actionReply = z.object({ error: z.never().optional(), errors: z.never().optional() });

const coordinates = z.object({ lat: z.number(), lon: z.number(), type: z.string().nullish() });

export const geosearchReply = actionReply
  .extend({ query: z.object({ geosearch: z.array(coordinates.extend({ title: z.string() })) }) })
  .transform(({ query }): Spot[] => query.geosearch);

const langlink = z.union([
  z.object({ lang: z.string(), title: z.string() }),
  z
    .object({ lang: z.string(), '*': z.string() })
    .transform((l) => ({ lang: l.lang, title: l['*'] })),
]);

const page = z.object({
  title: z.string(),
  extract: z.string().default(''),
  coordinates: z.array(coordinates).default([]),
  langlinks: z.array(langlink).default([]),
  // A flag can be an empty string, so what counts is that it is there.
  missing: z.unknown().optional(),
  invalid: z.unknown().optional(),
  pageprops: z.object({ disambiguation: z.unknown().optional() }).optional(),
});

export type Page = z.infer<typeof page>;

function isArticle({ missing, invalid, pageprops }: Page): boolean {
  return [missing, invalid, pageprops?.disambiguation].every((flag) => flag === undefined);
}

/** The real articles in a reply, in either of the API's format versions. */
export const pagesReply = z.union([
  actionReply
    .extend({ query: z.object({ pages: z.union([z.array(page), z.record(z.string(), page)]) }) })
    .transform(({ query }) => Object.values<Page>(query.pages).filter(isArticle)),
  // A search that finds nothing has no `query` at all.
  actionReply
    .extend({ batchcomplete: z.literal([true, '']), query: z.never().optional() })
    .transform((): Page[] => []),
]);

export const summaryReply = z
  .object({ type: z.string(), title: z.string(), extract: z.string().default('') })
  .nullable()
  .transform((reply) => (reply?.type === 'standard' ? reply : null));

export const sectionsReply = actionReply
  .extend({
    parse: z.object({
      tocdata: z
        .object({
          sections: z.array(
            z.object({ line: z.string().default(''), index: z.string().default('') }),
          ),
        })
        .nullish(),
    }),
  })
  .transform(({ parse }) => parse.tocdata?.sections ?? []);

export const htmlReply = actionReply
  .extend({ parse: z.object({ text: z.string() }) })
  .transform(({ parse }) => parse.text);
