import type { Phrasebook } from './phrasebook';

export const nl: Phrasebook = {
  greetings: {
    storyteller: [
      'Het decor wisselt',
      'Een nieuw hoofdstuk begint',
      'Het doek gaat op',
      'De weg gaat verder',
      'Stel je voor',
    ],
    historian: [
      'Voor de annalen',
      'Een notitie uit het archief',
      'Weer een bladzijde geschiedenis',
      'Even aandacht voor het verleden',
      'Laten we noteren',
    ],
    companion: [
      'Daar zijn we dan',
      'Goed nieuws',
      'Hallo, daar ben ik weer',
      'Even ter info',
      'Trouwens',
    ],
    wit: [
      'Tromgeroffel, graag',
      'Hou je vast',
      'Extra nieuwsbericht',
      'Kijk eens aan',
      'Vooral rustig blijven',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: je bent in ${place}.`,
    entering: (greeting, place) => `${greeting}: je rijdt ${place} binnen.`,
    near: (greeting, place) => `${greeting}: je bent vlak bij ${place}.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: je bent terug in ${place}.`,
    near: (greeting, place) => `${greeting}: je bent opnieuw vlak bij ${place}.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: ${city} ligt op ongeveer ${distance}.`,
  size: {
    village: (people) => `Het is een dorp met ongeveer ${people} inwoners.`,
    town: (people) => `Het is een plaats met ongeveer ${people} inwoners.`,
    city: (people) => `Het is een stad met ongeveer ${people} inwoners.`,
  },
  nearestCity: (city, distance) => `${city} ligt op ongeveer ${distance}.`,
  distance: {
    km: (count) => `${count} kilometer`,
    mi: (count) => `${count} mijl`,
  },
  weather: {
    clear: 'De lucht is helder.',
    cloud: 'Het is bewolkt.',
    rain: 'Doe rustig aan met die regen.',
    snow: 'Rijd voorzichtig door de sneeuw.',
    fog: 'Pas op met de mist.',
  },
  timeOfDay: {
    morning: ['Geniet van de ochtend.', 'Goede reis vanochtend.', 'Nog een fijne ochtend.'],
    afternoon: ['Geniet van de middag.', 'Goede reis vanmiddag.', 'Nog een fijne middag.'],
    evening: ['Geniet van de avond.', 'Goede reis vanavond.', 'Nog een fijne avond.'],
    night: ['Rijd veilig vannacht.', 'Goede reis vannacht.', 'Blijf alert vannacht.'],
  },
  started: 'Je gids staat aan.',
  credit: 'De bron is Wikipedia.',
  voiceTest: 'Zo klinkt je gids onderweg.',
  samples: {
    storyteller: 'Elke weg is een verhaal, en de volgende scène wacht achter de heuvel.',
    historian: 'Elke plaats is ooit begonnen, en meestal weet ik ook wanneer.',
    companion: 'Jij rijdt, en ik vertel wat er te zien en te proeven is.',
    wit: 'Elke plaats heeft zijn eigenaardigheden, en ik sla er niet één over.',
  },
  refusal:
    /het spijt me|sorry,|kan ik (helaas )?(niet|geen)|ik kan [^.]{0,60}(niet|geen)|als AI\b|taalmodel/i,
};
