// "Vienna, Virginia", "Gronau (Westf.)", "Frankenberg/Sa."
const QUALIFIER = /\s*[,(（[/].*/;
// "Frankfurt am Main", "Weiden i.d.OPf."
const GERMAN_QUALIFIER = / ((am|im|bei|(an|in|ob|vor) der) |[abiv]\.).*/;
// "宇治市", "포천시", "Uji-shi"
const MUNICIPAL_SUFFIX = /(?<=..)([市町村镇鎮시군읍면]|-(shi|machi|chō|cho|mura|si))$/;

export function withoutQualifier(name: string): string {
  return name.replace(QUALIFIER, '');
}

/** A name without qualifiers, accents, case or punctuation: what two sources agree on. */
export function bareName(name: string): string {
  return withoutQualifier(name)
    .replace(GERMAN_QUALIFIER, '')
    .replace(MUNICIPAL_SUFFIX, '')
    .toLowerCase()
    .replace(/\b(?:saint|sankt)(e?)\b/g, 'st$1')
    .replaceAll('ß', 'ss')
    .replaceAll('œ', 'oe')
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s'’‘.・＝=–-]/g, '');
}
