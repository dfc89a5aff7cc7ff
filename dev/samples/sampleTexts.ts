import type { Language } from '../../src/languages/language';

interface SampleText {
  summary: string;
  headings: [history: string, sights: string, links: string];
  history: string[];
  sights: string[];
}

/** Samples: invented, true of no town, and enough for two visits. */
export const SAMPLE_TEXTS: Record<Language, (name: string) => SampleText> = {
  en: (name) => ({
    summary: `${name} is a sample town that lies among invented fields, woods and low rolling hills. The population was 1,200 at the last census.`,
    headings: ['History', 'Sights', 'External links'],
    history: [
      `${name} was founded by monks in the 12th century.`,
      `The name ${name} comes from an old word for a river crossing.`,
      `According to legend, a goose once saved ${name} from a siege.`,
    ],
    sights: [
      `${name} is known for its plum tart and its autumn market.`,
      `A ruined castle stands on the hill above ${name}.`,
      `The Gothic church of ${name} has a famous painted ceiling.`,
    ],
  }),
  de: (name) => ({
    summary: `${name} ist ein Beispielort zwischen erfundenen Feldern, dichten Wäldern und sanften Hügeln. Die Gemeinde hat 1200 Einwohner.`,
    headings: ['Geschichte', 'Sehenswürdigkeiten', 'Weblinks'],
    history: [
      `${name} wurde im 12. Jahrhundert von Mönchen gegründet.`,
      `Der Name ${name} leitet sich von einem alten Wort für eine Furt ab.`,
      `Einer Sage nach rettete eine Gans ${name} vor einer Belagerung.`,
    ],
    sights: [
      `${name} ist bekannt für seinen Zwetschgenkuchen und den Herbstmarkt.`,
      `Die Ruine einer Burg steht auf dem Berg über ${name}.`,
      `Die gotische Kirche von ${name} besitzt eine berühmte bemalte Decke.`,
    ],
  }),
  fr: (name) => ({
    summary: `${name} est une commune d'exemple entourée de champs inventés, de bois et de douces collines. La commune compte 1 200 habitants.`,
    headings: ['Histoire', 'Lieux et monuments', 'Liens externes'],
    history: [
      `${name} a été fondée par des moines au XIIe siècle.`,
      `Le nom ${name} vient d'un ancien mot latin qui signifie le gué.`,
      `Selon la légende, une oie sauva ${name} pendant une bataille.`,
    ],
    sights: [
      `${name} est connue pour sa tarte aux prunes et son marché d'automne.`,
      `Les ruines d'un château médiéval dominent ${name} depuis la colline.`,
      `${name} possède une église gothique célèbre pour son plafond peint.`,
    ],
  }),
  es: (name) => ({
    summary: `${name} es una localidad de ejemplo rodeada de campos inventados, bosques y suaves colinas. El municipio tiene 1200 habitantes.`,
    headings: ['Historia', 'Patrimonio', 'Enlaces externos'],
    history: [
      `${name} fue fundada por unos monjes en el siglo XII.`,
      `El nombre de ${name} proviene de una antigua palabra que significa vado.`,
      `Según la leyenda, una oca salvó a ${name} de un asedio.`,
    ],
    sights: [
      `${name} es conocida por su tarta de ciruelas y su mercado de otoño.`,
      `Las ruinas de un castillo dominan ${name} desde la colina.`,
      `La iglesia gótica de ${name} conserva un famoso techo pintado.`,
    ],
  }),
  it: (name) => ({
    summary: `${name} è un comune di esempio circondato da campi inventati, fitti boschi e dolci colline. Il comune conta 1.200 abitanti.`,
    headings: ['Storia', "Monumenti e luoghi d'interesse", 'Collegamenti esterni'],
    history: [
      `${name} fu fondata da alcuni monaci nel XII secolo.`,
      `Il nome ${name} deriva da un'antica parola che significa guado.`,
      `Secondo la leggenda, un'oca salvò ${name} da un assedio.`,
    ],
    sights: [
      `${name} è famosa per la torta di prugne e il mercato d'autunno.`,
      `Le rovine di un castello dominano ${name} dalla collina.`,
      `La chiesa gotica di ${name} conserva un celebre soffitto dipinto.`,
    ],
  }),
  pt: (name) => ({
    summary: `${name} é uma vila de exemplo rodeada de campos inventados, bosques densos e colinas suaves. O município tem 1200 habitantes.`,
    headings: ['História', 'Património', 'Ligações externas'],
    history: [
      `${name} foi fundada por um grupo de monges no século XII.`,
      `O nome ${name} deriva de uma antiga palavra que significa vau.`,
      `Segundo a lenda, um ganso salvou ${name} de um cerco.`,
    ],
    sights: [
      `${name} é conhecida pela sua torta de ameixa e pela feira de outono.`,
      `As ruínas de um castelo dominam ${name} do alto da colina.`,
      `A igreja gótica de ${name} conserva um famoso teto pintado.`,
    ],
  }),
  nl: (name) => ({
    summary: `${name} is een voorbeeldplaats tussen verzonnen akkers, dichte bossen en glooiende heuvels. De gemeente telt 1200 inwoners.`,
    headings: ['Geschiedenis', 'Bezienswaardigheden', 'Externe links'],
    history: [
      `${name} werd in de 12e eeuw door monniken gesticht.`,
      `De naam ${name} is afgeleid van een oud woord voor een oversteek.`,
      `Volgens een legende redde een gans ${name} van een belegering.`,
    ],
    sights: [
      `${name} is bekend om zijn pruimentaart en de herfstmarkt.`,
      `De ruïne van een kasteel staat op de heuvel boven ${name}.`,
      `De gotische kerk van ${name} heeft een beroemd beschilderd plafond.`,
    ],
  }),
  ja: (name) => ({
    summary: `${name}は、架空の田畑と深い森となだらかな丘に囲まれた、見本のための町である。人口は1200人。`,
    headings: ['歴史', '名所・旧跡', '外部リンク'],
    history: [
      `${name}は12世紀に僧侶たちによって創建された寺を起源とする。`,
      `${name}という地名は、川の渡し場を意味する古い言葉に由来する。`,
      `伝説によれば、一羽のガチョウが${name}を合戦から救ったという。`,
    ],
    sights: [
      `${name}は名物のすもも菓子と秋の祭りで知られる。`,
      `${name}を見下ろす丘の上には、中世の城跡が残っている。`,
      `${name}の古い寺院は、色鮮やかな天井画で有名である。`,
    ],
  }),
  zh: (name) => ({
    summary: `${name}是一座用作示例的小镇，四周环绕着虚构的田野、茂密的树林和平缓的丘陵。总人口1200人。`,
    headings: ['历史', '名胜古迹', '外部链接'],
    history: [
      `${name}始建于12世纪，最初由一群僧侣建立。`,
      `${name}得名于一个意为渡口的古老词语。`,
      `相传一只鹅曾在一场战役中救下了${name}。`,
    ],
    sights: [
      `${name}以特产李子糕和秋季集市而闻名。`,
      `${name}的山丘上保存着一座中世纪城堡的遗址。`,
      `${name}的古老寺庙以彩绘天花板著称。`,
    ],
  }),
  ko: (name) => ({
    summary: `${name} 마을은 가상의 들판과 울창한 숲, 완만한 언덕에 둘러싸인 예시 마을이다. 인구는 1200명이다.`,
    headings: ['역사', '관광', '외부 링크'],
    history: [
      `${name} 마을은 12세기에 승려들이 창건한 절에서 시작되었다.`,
      `${name} 마을의 이름은 나루터를 뜻하는 옛말에서 유래하였다.`,
      `전설에 따르면 거위 한 마리가 전투에서 ${name} 마을을 구했다고 한다.`,
    ],
    sights: [
      `${name} 마을은 특산물인 자두 과자와 가을 축제로 유명하다.`,
      `${name} 마을의 언덕에는 중세 산성의 유적이 남아 있다.`,
      `${name} 마을의 오래된 사찰은 화려한 천장 그림으로 유명하다.`,
    ],
  }),
};
