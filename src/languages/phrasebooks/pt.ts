import type { Phrasebook } from './phrasebook';

export const pt: Phrasebook = {
  greetings: {
    storyteller: [
      'O cenário muda',
      'Começa um novo capítulo',
      'Abrem-se as cortinas',
      'A estrada continua',
      'Imagine a cena',
    ],
    historian: [
      'Para que conste',
      'Uma nota do arquivo',
      'Mais uma página de história',
      'Um momento para o passado',
      'Tomemos nota',
    ],
    companion: ['Aqui estamos', 'Boas notícias', 'Olá de novo', 'Só para saber', 'A propósito'],
    wit: [
      'Rufem os tambores',
      'Segure-se bem',
      'Notícia de última hora',
      'Ora, ora',
      'Mantenha a calma',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: a localidade onde está é ${place}.`,
    entering: (greeting, place) => `${greeting}: aqui começa ${place}.`,
    near: (greeting, place) => `${greeting}: ${place} fica aqui perto.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: aqui está ${place} outra vez.`,
    near: (greeting, place) => `${greeting}: ${place} está outra vez por perto.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: ${city} fica a cerca de ${distance}.`,
  size: {
    village: (people) => `É uma pequena localidade com cerca de ${people} habitantes.`,
    town: (people) => `É uma localidade com cerca de ${people} habitantes.`,
    city: (people) => `É uma cidade com cerca de ${people} habitantes.`,
  },
  nearestCity: (city, distance) => `${city} fica a cerca de ${distance}.`,
  distance: {
    km: (count) => (count === 1 ? 'um quilômetro' : `${count} quilômetros`),
    mi: (count) => (count === 1 ? 'uma milha' : `${count} milhas`),
  },
  weather: {
    clear: 'O céu está limpo.',
    cloud: 'O céu está nublado.',
    rain: 'Vá com calma na chuva.',
    snow: 'Vá devagar com a neve.',
    fog: 'Cuidado com o nevoeiro.',
  },
  timeOfDay: {
    morning: ['Aproveite a manhã.', 'Boa viagem nesta manhã.', 'Tenha uma ótima manhã.'],
    afternoon: ['Aproveite a tarde.', 'Boa viagem nesta tarde.', 'Tenha uma ótima tarde.'],
    evening: [
      'Aproveite o fim do dia.',
      'Boa viagem neste fim de dia.',
      'Tenha um ótimo fim de dia.',
    ],
    night: ['Vá com cuidado esta noite.', 'Boa viagem esta noite.', 'Tenha uma noite tranquila.'],
  },
  started: 'O seu guia está ligado.',
  credit: 'A fonte é a Wikipédia.',
  voiceTest: 'É assim que o seu guia vai soar na estrada.',
  samples: {
    storyteller: 'Cada estrada é uma história, e a próxima cena espera depois da colina.',
    historian: 'Cada cidade nasceu um dia, e quase sempre sei dizer quando.',
    companion: 'O volante é seu, e eu digo o que vale a pena ver e provar.',
    wit: 'Cada cidade tem as suas manias, e não vou esconder nenhuma.',
  },
  refusal:
    /desculpe|sinto muito|lamento,|não (posso|consigo)|como (uma )?IA\b|modelo de linguagem/i,
};
