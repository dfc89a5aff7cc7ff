import type { Phrasebook } from './phrasebook';

export const es: Phrasebook = {
  greetings: {
    storyteller: [
      'Cambia la escena',
      'Empieza un nuevo capítulo',
      'Se levanta el telón',
      'El camino continúa',
      'Imagina la escena',
    ],
    historian: [
      'Para que conste',
      'Una nota del archivo',
      'Otra página de historia',
      'Un momento para el pasado',
      'Tomemos nota',
    ],
    companion: [
      'Aquí estamos',
      'Buenas noticias',
      'Hola de nuevo',
      'Para que lo sepas',
      'Por cierto',
    ],
    wit: [
      'Redoble de tambores',
      'Agárrate fuerte',
      'Última hora',
      'Vaya, vaya',
      'Que no cunda el pánico',
    ],
  },
  opening: {
    in: (greeting, place) => `${greeting}: estás en ${place}.`,
    entering: (greeting, place) => `${greeting}: estás entrando en ${place}.`,
    near: (greeting, place) => `${greeting}: estás cerca de ${place}.`,
  },
  again: {
    in: (greeting, place) => `${greeting}: estás otra vez en ${place}.`,
    near: (greeting, place) => `${greeting}: estás otra vez cerca de ${place}.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}: ${city} queda a ${distance}, más o menos.`,
  size: {
    village: (people) => `Es un pueblo de unos ${people} habitantes.`,
    town: (people) => `Es una localidad de unos ${people} habitantes.`,
    city: (people) => `Es una ciudad de unos ${people} habitantes.`,
  },
  nearestCity: (city, distance) => `${city} queda a ${distance}, más o menos.`,
  distance: {
    km: (count) => (count === 1 ? 'un kilómetro' : `${count} kilómetros`),
    mi: (count) => (count === 1 ? 'una milla' : `${count} millas`),
  },
  weather: {
    clear: 'El cielo está despejado.',
    cloud: 'El cielo está nublado.',
    rain: 'Ve con calma bajo la lluvia.',
    snow: 'Ve despacio con la nieve.',
    fog: 'Ten cuidado con la niebla.',
  },
  timeOfDay: {
    morning: ['Disfruta de la mañana.', 'Buen viaje esta mañana.', 'Que tengas una buena mañana.'],
    afternoon: ['Disfruta de la tarde.', 'Buen viaje esta tarde.', 'Que tengas una buena tarde.'],
    evening: [
      'Disfruta del final del día.',
      'Buen viaje en este final de tarde.',
      'Que termines bien el día.',
    ],
    night: [
      'Conduce con cuidado esta noche.',
      'Buen viaje esta noche.',
      'Que tengas una noche tranquila.',
    ],
  },
  started: 'Tu guía está en marcha.',
  credit: 'Su fuente es Wikipedia.',
  voiceTest: 'Así sonará tu guía en la carretera.',
  samples: {
    storyteller: 'Cada carretera es un relato, y la próxima escena espera tras la colina.',
    historian: 'Todo pueblo nació algún día, y casi siempre sé cuándo.',
    companion: 'Tú conduces y yo te cuento qué merece la pena ver y probar.',
    wit: 'Cada pueblo tiene sus rarezas, y no pienso callarme ninguna.',
  },
  refusal: /lo siento|lo lamento|no puedo|como (una )?IA\b|modelo de lenguaje/i,
};
