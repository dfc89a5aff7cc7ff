import { fakeWikipedia } from '../../dev/standIns/fakeWikipedia';
import { parkedIn } from './drive';

/** A summary that is a story in itself, with one word to know it by. */
export function richSummary(name, speciality) {
  return (
    `${name} is a small town beside a slow river. ${name} was founded by monks in the 9th century. ` +
    `The town is famous for its ${speciality}. A ruined castle stands on the hill above ${name}.`
  );
}

/** Starts guiding where Wikipedia holds these pages and no others. */
export async function startWithPages(place, pages, options) {
  const drive = await parkedIn(place, options);
  const pagesIn = (wiki) => pages.filter(({ language = 'en' }) => language === wiki);
  const wiki = {
    spotsNear: (language) =>
      pagesIn(language).flatMap(({ title, at, type }) => (at ? { title, type, ...at } : [])),
    article: (language, title) => pagesIn(language).find((page) => page.title === title),
  };
  drive.world.wikipedia = fakeWikipedia(wiki, drive.clock);
  await drive.start();
  return drive;
}
