import type { Phrasebook } from './phrasebook';

export const ko: Phrasebook = {
  greetings: {
    storyteller: [
      '장면이 바뀝니다',
      '새로운 장이 시작됩니다',
      '막이 오릅니다',
      '여정은 계속됩니다',
      '다음 무대로 갑니다',
    ],
    historian: [
      '역사를 펼쳐 봅시다',
      '기록을 따라가 봅시다',
      '역사의 다음 장입니다',
      '잠시 옛날을 돌아봅시다',
      '하나 기록해 둡시다',
    ],
    companion: [
      '자, 안내해 드릴게요',
      '반가운 소식이에요',
      '잠깐 알려 드릴게요',
      '여기서 한마디 할게요',
      '잘 달리고 있네요',
    ],
    wit: ['두구두구두구', '속보입니다', '자, 주목하세요', '오래 기다리셨습니다', '놀라지 마세요'],
  },
  opening: {
    in: (greeting, place) => `${greeting}. 이곳은 ${place}입니다.`,
    entering: (greeting, place) => `${greeting}. ${place}에 들어섭니다.`,
    near: (greeting, place) => `${greeting}. ${place} 근처입니다.`,
  },
  again: {
    in: (greeting, place) => `${greeting}. ${place}에 다시 왔습니다.`,
    near: (greeting, place) => `${greeting}. 다시 ${place} 근처입니다.`,
  },
  farFrom: (greeting, city, distance) => `${greeting}. ${city}까지 약 ${distance}입니다.`,
  size: {
    village: (people) => `인구 약 ${people}명의 마을입니다.`,
    town: (people) => `인구 약 ${people}명의 고장입니다.`,
    city: (people) => `인구 약 ${people}명의 도시입니다.`,
  },
  nearestCity: (city, distance) => `${city}에서 약 ${distance} 떨어져 있습니다.`,
  distance: {
    km: (count) => `${count}킬로미터`,
    mi: (count) => `${count}마일`,
  },
  weather: {
    clear: '하늘이 맑습니다.',
    cloud: '하늘이 흐립니다.',
    rain: '비가 오니 천천히 가세요.',
    snow: '눈이 오니 조심해서 가세요.',
    fog: '안개를 조심하세요.',
  },
  timeOfDay: {
    morning: ['아침 드라이브를 즐기세요.', '좋은 아침 보내세요.', '오전에도 안전 운전하세요.'],
    afternoon: ['오후 드라이브를 즐기세요.', '좋은 오후 보내세요.', '오후에도 안전 운전하세요.'],
    evening: ['저녁 드라이브를 즐기세요.', '좋은 저녁 보내세요.', '저녁에도 안전 운전하세요.'],
    night: ['밤길 운전 조심하세요.', '편안한 밤 운전 되세요.', '오늘 밤도 안전 운전하세요.'],
  },
  started: '안내를 시작합니다.',
  credit: '출처는 위키백과입니다.',
  voiceTest: '주행 중에는 이 목소리로 안내합니다.',
  samples: {
    storyteller: '모든 길에는 이야기가 있고, 다음 장면은 언덕 너머에서 기다립니다.',
    historian: '모든 고장에는 시작이 있습니다. 그 유래를 들려 드리겠습니다.',
    companion: '운전만 하세요. 볼거리와 먹을거리는 제가 알려 드릴게요.',
    wit: '어느 동네에나 별난 구석이 있죠. 하나도 빼놓지 않겠습니다.',
  },
  refusal: /죄송|미안합니다|드릴 수 없|AI로서|언어 모델/,
};
