import type { Phrasebook } from './phrasebook';

export const fr: Phrasebook = {
  greetings: {
    storyteller: [
      'Changement de décor',
      'Un nouveau chapitre commence',
      'Le rideau se lève',
      'La route continue',
      'Imaginez la scène',
    ],
    historian: [
      'Pour mémoire',
      'Une note tirée des archives',
      "Une nouvelle page d'histoire",
      'Un instant pour le passé',
      'Prenons note',
    ],
    companion: ['Nous y voilà', 'Bonne nouvelle', 'Me revoilà', 'Pour info', 'Au fait'],
    wit: [
      'Roulement de tambour',
      'Accrochez-vous',
      'Flash spécial',
      'Tiens, tiens, tiens',
      'Gardez votre calme',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting} : vous traversez ${place}.`,
    entering: (greeting, place) => `${greeting} : voici ${place}.`,
    near: (greeting, place) => `${greeting} : ${place} est tout près.`,
  },
  again: {
    in: (greeting, place) => `${greeting} : vous retrouvez ${place}.`,
    near: (greeting, place) => `${greeting} : ${place} est de nouveau tout près.`,
  },
  farFrom: (greeting, city, distance) => `${greeting} : ${city} se trouve à environ ${distance}.`,
  size: {
    village: (people) => `C'est un village d'environ ${people} habitants.`,
    town: (people) => `C'est une localité d'environ ${people} habitants.`,
    city: (people) => `C'est une ville d'environ ${people} habitants.`,
  },
  nearestCity: (city, distance) => `${city} se trouve à environ ${distance}.`,
  distance: {
    km: (count) => (count === 1 ? 'un kilomètre' : `${count} kilomètres`),
    mi: (count) => (count === 1 ? 'un mile' : `${count} miles`),
  },
  weather: {
    clear: 'Le ciel est dégagé.',
    cloud: 'Le ciel est nuageux.',
    rain: 'Prudence sous la pluie.',
    snow: 'Roulez doucement sur la neige.',
    fog: 'Attention au brouillard.',
  },
  timeOfDay: {
    morning: ['Profitez de la matinée.', 'Bonne route ce matin.', 'Passez une belle matinée.'],
    afternoon: [
      "Profitez de l'après-midi.",
      'Bonne route cet après-midi.',
      'Passez un bel après-midi.',
    ],
    evening: ['Profitez de la soirée.', 'Bonne route ce soir.', 'Passez une belle soirée.'],
    night: [
      'Roulez prudemment cette nuit.',
      'Bonne route cette nuit.',
      "Ouvrez l'œil, il fait nuit.",
    ],
  },
  started: 'Votre guide est prêt.',
  credit: 'Sa source est Wikipédia.',
  voiceTest: 'Voici la voix de votre guide sur la route.',
  samples: {
    storyteller: 'Chaque route est un récit, et la prochaine scène attend derrière la colline.',
    historian: 'Chaque ville est née un jour, et je sais souvent lequel.',
    companion: "Vous conduisez, et je vous signale ce qu'il faut voir et goûter.",
    wit: 'Chaque ville a ses petites manies, et je compte bien en parler.',
  },
  refusal:
    /je suis désolé|désolée?,|je m['’]excuse|je ne (peux|suis) pas|en tant qu['’]IA|modèle de langage/i,
};
