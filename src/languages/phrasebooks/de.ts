import type { Phrasebook } from './phrasebook';

export const de: Phrasebook = {
  greetings: {
    storyteller: [
      'Die Szene wechselt',
      'Ein neues Kapitel beginnt',
      'Vorhang auf',
      'Die Reise geht weiter',
      'Das nächste Bild',
    ],
    historian: [
      'Fürs Protokoll',
      'Eine Notiz aus dem Archiv',
      'Eine neue Seite der Chronik',
      'Ein Moment für die Geschichte',
      'Halten wir fest',
    ],
    companion: ['Da wären wir', 'Gute Nachrichten', 'Hallo noch mal', 'Nur zur Info', 'Übrigens'],
    wit: [
      'Trommelwirbel, bitte',
      'Gut festhalten',
      'Eilmeldung',
      'Sieh mal einer an',
      'Jetzt bloß ruhig bleiben',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: Sie sind in ${place}.`,
    entering: (greeting, place) => `${greeting}: Sie erreichen ${place}.`,
    near: (greeting, place) => `${greeting}: Sie sind nahe bei ${place}.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: Sie sind wieder in ${place}.`,
    near: (greeting, place) => `${greeting}: Sie sind wieder nahe bei ${place}.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: ${city} liegt etwa ${distance} entfernt.`,
  size: {
    village: (people) => `Das Dorf hat rund ${people} Einwohner.`,
    town: (people) => `Der Ort hat rund ${people} Einwohner.`,
    city: (people) => `Die Stadt hat rund ${people} Einwohner.`,
  },
  nearestCity: (city, distance) => `${city} liegt etwa ${distance} entfernt.`,
  distance: {
    km: (count) => (count === 1 ? 'einen Kilometer' : `${count} Kilometer`),
    mi: (count) => (count === 1 ? 'eine Meile' : `${count} Meilen`),
  },
  weather: {
    clear: 'Der Himmel ist klar.',
    cloud: 'Der Himmel ist bewölkt.',
    rain: 'Fahren Sie vorsichtig bei dem Regen.',
    snow: 'Fahren Sie behutsam durch den Schnee.',
    fog: 'Geben Sie acht bei dem Nebel.',
  },
  timeOfDay: {
    morning: [
      'Genießen Sie den Morgen.',
      'Gute Fahrt an diesem Morgen.',
      'Kommen Sie gut durch den Vormittag.',
    ],
    afternoon: [
      'Genießen Sie den Nachmittag.',
      'Gute Fahrt an diesem Nachmittag.',
      'Einen schönen Nachmittag noch.',
    ],
    evening: [
      'Genießen Sie den Abend.',
      'Gute Fahrt an diesem Abend.',
      'Einen schönen Abend noch.',
    ],
    night: [
      'Kommen Sie gut durch die Nacht.',
      'Eine ruhige Nachtfahrt noch.',
      'Bleiben Sie heute Nacht wachsam.',
    ],
  },
  started: 'Ihr Reiseführer läuft.',
  credit: 'Quelle ist Wikipedia.',
  voiceTest: 'So klingt Ihr Reiseführer unterwegs.',
  samples: {
    storyteller: 'Jede Straße ist eine Geschichte, und die nächste Szene wartet hinter dem Hügel.',
    historian: 'Jeder Ort hat einmal angefangen, und meistens weiß ich auch, wann.',
    companion: 'Sie fahren, und ich sage Ihnen, was es zu sehen und zu kosten gibt.',
    wit: 'Jeder Ort hat seine Macken, und ich werde keine verschweigen.',
  },
  refusal:
    /tut mir leid|entschuldigung|leider kann ich|kann ich (leider )?(nicht|keine)|ich kann [^.]{0,60}(nicht|keine)|als KI|sprachmodell/i,
};
