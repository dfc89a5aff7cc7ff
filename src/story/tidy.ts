/** Closes the gaps that Wikipedia's removed elements and our removed brackets leave. */
export function tidy(text: string): string {
  return text
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[ʻʼ]/g, '’')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(/ (?:(?=[,.、，。])|(?=[ぁ-ヿ一-鿿])(?<=[ぁ-ヿ一-鿿、，] ))/g, '')
    .replace(/[,、，](?=[,.、，。])/g, '');
}
