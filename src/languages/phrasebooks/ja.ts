import type { Phrasebook } from './phrasebook';

export const ja: Phrasebook = {
  greetings: {
    storyteller: [
      '場面が変わります',
      '新しい章の始まりです',
      '幕が上がります',
      '旅は続きます',
      '次の舞台へ進みましょう',
    ],
    historian: [
      '歴史をひもときましょう',
      '記録をたどりましょう',
      '歴史の次のページです',
      '少し昔を振り返りましょう',
      'ひとつ書き留めておきましょう',
    ],
    companion: [
      'さあ、ご案内です',
      'いいお知らせです',
      'ちょっとお知らせです',
      'ここでひとこと',
      'ドライブは順調ですね',
    ],
    wit: [
      'ドラムロールをどうぞ',
      'ここで速報です',
      'はい、ご注目',
      'お待たせしました',
      'どうか落ち着いて聞いてください',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}。ここは${place}です。`,
    entering: (greeting, place) => `${greeting}。${place}に入ります。`,
    near: (greeting, place) => `${greeting}。${place}の近くです。`,
  },
  again: {
    in: (greeting, place) => `${greeting}。また${place}にやって来ました。`,
    near: (greeting, place) => `${greeting}。また${place}の近くです。`,
  },
  farFrom: (greeting, city, distance) => `${greeting}。${city}まではおよそ${distance}です。`,
  size: {
    village: (people) => `人口およそ${people}人の小さなまちです。`,
    town: (people) => `人口およそ${people}人のまちです。`,
    city: (people) => `人口およそ${people}人の都市です。`,
  },
  nearestCity: (city, distance) => `${city}からおよそ${distance}の場所にあります。`,
  distance: {
    km: (count) => `${count}キロ`,
    mi: (count) => `${count}マイル`,
  },
  weather: {
    clear: '空は晴れています。',
    cloud: '空は曇っています。',
    rain: '雨ですので、ゆっくり走りましょう。',
    snow: '雪ですので、慎重に走りましょう。',
    fog: '霧にご注意ください。',
  },
  timeOfDay: {
    morning: [
      '朝のドライブをお楽しみください。',
      'よい朝をお過ごしください。',
      '今朝も安全運転でどうぞ。',
    ],
    afternoon: [
      '午後のドライブをお楽しみください。',
      'よい午後をお過ごしください。',
      '午後も安全運転でどうぞ。',
    ],
    evening: [
      '夕べのドライブをお楽しみください。',
      'よい夕べをお過ごしください。',
      '今晩も安全運転でどうぞ。',
    ],
    night: ['夜道ですのでお気をつけて。', '穏やかな夜のドライブを。', '今夜も安全運転でどうぞ。'],
  },
  started: 'ガイドを始めます。',
  credit: '出典はウィキペディアです。',
  voiceTest: '走行中はこの声でご案内します。',
  samples: {
    storyteller: 'どの道にも物語があり、次の場面は丘の向こうで待っています。',
    historian: 'どのまちにも始まりがあります。その由来をお話ししましょう。',
    companion: '運転はお任せします。見どころとおいしいものは私がご案内します。',
    wit: 'どのまちにも変わった一面があるもの。残らずお伝えしますよ。',
  },
  refusal:
    /申し訳|すみません|ごめんなさい|(お手伝い|お答え|対応|作成|提供)(は|することが|することは)?でき(ません|かねます)|AIとして|言語モデル/,
};
