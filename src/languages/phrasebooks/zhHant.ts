import type { Phrasebook } from './phrasebook';

export const zhHant: Phrasebook = {
  greetings: {
    storyteller: ['場景變換', '新的篇章開始了', '序幕拉開', '旅程仍在繼續', '下一幕登場'],
    historian: ['翻開史冊', '且看記載', '歷史又翻過一頁', '回望一下過去', '請記下一筆'],
    companion: ['來，為您介紹一下', '有個好消息', '我又來啦', '跟您說一聲', '順帶一提'],
    wit: ['鼓聲響起來', '插播一則快訊', '各位請注意', '讓您久等了', '請保持冷靜'],
  },
  opening: {
    in: (greeting, place) => `${greeting}，您現在位於${place}。`,
    entering: (greeting, place) => `${greeting}，您正在進入${place}。`,
    near: (greeting, place) => `${greeting}，${place}就在附近。`,
  },
  again: {
    in: (greeting, place) => `${greeting}，您又來到了${place}。`,
    near: (greeting, place) => `${greeting}，又到${place}附近了。`,
  },
  farFrom: (greeting, city, distance) => `${greeting}，這裡距離${city}大約${distance}。`,
  size: {
    village: (people) => `這是一個約有${people}人的小地方。`,
    town: (people) => `這是一個約有${people}人的城鎮。`,
    city: (people) => `這是一座約有${people}人的城市。`,
  },
  nearestCity: (city, distance) => `它距離${city}大約${distance}。`,
  distance: {
    km: (count) => `${count}公里`,
    mi: (count) => `${count}英里`,
  },
  weather: {
    clear: '天空晴朗。',
    cloud: '天空多雲。',
    rain: '正在下雨，請慢慢開。',
    snow: '正在下雪，請小心駕駛。',
    fog: '有霧，請注意安全。',
  },
  timeOfDay: {
    morning: ['祝您上午愉快。', '請享受上午的旅程。', '願您今早一路順風。'],
    afternoon: ['祝您下午愉快。', '請享受午後的旅程。', '願您下午一路順風。'],
    evening: ['祝您晚上愉快。', '請享受傍晚的旅程。', '願您今晚一路順風。'],
    night: ['夜間行車，請注意安全。', '願您今夜一路平安。', '夜深了，請保持清醒。'],
  },
  started: '導覽已開始。',
  credit: '內容來自維基百科。',
  voiceTest: '行車途中，導覽就是這個聲音。',
  samples: {
    storyteller: '每條路都是一個故事，下一幕就在山的那一邊。',
    historian: '每座城鎮都有它的起點，讓我為您講講來歷。',
    companion: '您只管開車，好看的和好吃的由我來介紹。',
    wit: '每個地方都有點怪脾氣，我一個也不會放過。',
  },
  refusal: /抱歉|對不起|我(無法|不能)|(作|身)為(一個)?(AI|人工智慧)|語言模型/,
};
