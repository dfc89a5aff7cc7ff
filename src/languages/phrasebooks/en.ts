import type { Phrasebook } from './phrasebook';

export const en: Phrasebook = {
  greetings: {
    storyteller: [
      'The scene changes',
      'A new chapter begins',
      'Picture this',
      'The road rolls on',
      'The curtain rises',
    ],
    historian: [
      'For the record',
      'A note from the archives',
      'Another page of history',
      'A moment for the past',
      'Let us take note',
    ],
    companion: ['Here we are', 'Good news', 'Hello again', 'Just so you know', 'By the way'],
    wit: [
      'Drum roll, please',
      'Hold on to your hat',
      'Breaking news',
      'Well, well, well',
      'Try to stay calm',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: you're in ${place}.`,
    entering: (greeting, place) => `${greeting}: you're entering ${place}.`,
    near: (greeting, place) => `${greeting}: you're near ${place}.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: you're back in ${place}.`,
    near: (greeting, place) => `${greeting}: you're near ${place} once more.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: you're about ${distance} from ${city}.`,
  withRegion: (place, region) => `${place}, ${region}`,
  size: {
    village: (people) => `It's a village of about ${people} people.`,
    town: (people) => `It's a town of about ${people} people.`,
    city: (people) => `It's a city of about ${people} people.`,
  },
  nearestCity: (city, distance) => `It lies about ${distance} from ${city}.`,
  distance: {
    km: (count) => (count === 1 ? '1 kilometre' : `${count} kilometres`),
    mi: (count) => (count === 1 ? '1 mile' : `${count} miles`),
  },
  weather: {
    clear: 'The sky is clear.',
    cloud: 'There are clouds overhead.',
    rain: 'Take it easy through the rain.',
    snow: 'Go gently through the snow.',
    fog: 'Take care with the fog.',
  },
  timeOfDay: {
    morning: [
      'Enjoy the morning.',
      'Have a good morning on the road.',
      "It's a good morning for a drive.",
    ],
    afternoon: [
      'Enjoy the afternoon.',
      'Have a good afternoon on the road.',
      "It's a good afternoon for a drive.",
    ],
    evening: [
      'Enjoy the evening.',
      'Have a good evening on the road.',
      "It's a good evening for a drive.",
    ],
    night: ['Drive safely tonight.', 'Have a quiet night on the road.', 'Stay alert tonight.'],
  },
  started: 'Your guide is on.',
  credit: 'Stories draw on Wikipedia.',
  voiceTest: 'This is how your guide will sound on the road.',
  samples: {
    storyteller: 'Every road is a story, and the next scene is just over the hill.',
    historian: 'Every town began somewhere, and I can usually tell you when.',
    companion: "You drive, and I'll point out what's worth seeing and tasting.",
    wit: 'Every town has its quirks, and I intend to mention them.',
  },
  refusal:
    /\b(I['’]m sorry|I am sorry|sorry,|I apologi[sz]e|I (can['’]?t|cannot|won['’]t|(do not|don['’]t) have)|I(['’]m| am) (unable|not able)|as an AI|language model)/i,
};
