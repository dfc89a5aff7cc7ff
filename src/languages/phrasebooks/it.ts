import type { Phrasebook } from './phrasebook';

export const it: Phrasebook = {
  greetings: {
    storyteller: [
      'Cambia la scena',
      'Inizia un nuovo capitolo',
      'Si alza il sipario',
      'La strada continua',
      'Immagina la scena',
    ],
    historian: [
      'Per la cronaca',
      "Una nota dall'archivio",
      "Un'altra pagina di storia",
      'Un momento per il passato',
      'Prendiamo nota',
    ],
    companion: [
      'Eccoci qua',
      'Buone notizie',
      'Ciao di nuovo',
      'Giusto per saperlo',
      'A proposito',
    ],
    wit: [
      'Rullo di tamburi',
      'Tieniti forte',
      'Edizione straordinaria',
      "Guarda un po'",
      'Niente panico',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: stai attraversando ${place}.`,
    entering: (greeting, place) => `${greeting}: stai raggiungendo ${place}.`,
    near: (greeting, place) => `${greeting}: ${place} è qui vicino.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: ritrovi ${place}.`,
    near: (greeting, place) => `${greeting}: ${place} è ancora una volta qui vicino.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: ${city} dista circa ${distance}.`,
  size: {
    village: (people) => `È un paese di circa ${people} abitanti.`,
    town: (people) => `È una cittadina di circa ${people} abitanti.`,
    city: (people) => `È una città di circa ${people} abitanti.`,
  },
  nearestCity: (city, distance) => `${city} dista circa ${distance}.`,
  distance: {
    km: (count) => (count === 1 ? 'un chilometro' : `${count} chilometri`),
    mi: (count) => (count === 1 ? 'un miglio' : `${count} miglia`),
  },
  weather: {
    clear: 'Il cielo è sereno.',
    cloud: 'Il cielo è nuvoloso.',
    rain: 'Vai piano con la pioggia.',
    snow: 'Guida con prudenza sulla neve.',
    fog: 'Fai attenzione alla nebbia.',
  },
  timeOfDay: {
    morning: ['Goditi la mattinata.', 'Buon viaggio stamattina.', 'Ti auguro una buona mattinata.'],
    afternoon: [
      'Goditi il pomeriggio.',
      'Buon viaggio questo pomeriggio.',
      'Ti auguro un buon pomeriggio.',
    ],
    evening: ['Goditi la serata.', 'Buon viaggio stasera.', 'Ti auguro una buona serata.'],
    night: [
      'Guida con prudenza stanotte.',
      'Buon viaggio stanotte.',
      'Ti auguro una notte tranquilla.',
    ],
  },
  started: 'La tua guida è attiva.',
  credit: 'La fonte è Wikipedia.',
  voiceTest: 'Ecco la voce della tua guida in viaggio.',
  samples: {
    storyteller: 'Ogni strada è un racconto, e la prossima scena aspetta dietro la collina.',
    historian: 'Ogni paese è nato un giorno, e di solito so dirti quando.',
    companion: 'Tu guidi, e io ti dico che cosa vale la pena vedere e assaggiare.',
    wit: 'Ogni paese ha le sue stranezze, e non ne tacerò nessuna.',
  },
  refusal: /mi (di)?spiace|non posso\b|non sono in grado|in quanto IA\b|modello linguistico/i,
};
