import type { Phrasebook } from './phrasebook';

export const zh: Phrasebook = {
  greetings: {
    storyteller: ['场景变换', '新的篇章开始了', '大幕拉开', '旅程仍在继续', '下一幕登场'],
    historian: ['翻开史册', '且看记载', '历史又翻过一页', '回望一下过去', '请记下一笔'],
    companion: ['来，给您介绍一下', '有个好消息', '我又来啦', '跟您说一声', '顺便一提'],
    wit: ['鼓声响起来', '插播一条快讯', '各位请注意', '让您久等了', '请保持冷静'],
  },
  opening: {
    in: (greeting, place) => `${greeting}，您现在位于${place}。`,
    entering: (greeting, place) => `${greeting}，您正在进入${place}。`,
    near: (greeting, place) => `${greeting}，${place}就在附近。`,
  },
  again: {
    in: (greeting, place) => `${greeting}，您又来到了${place}。`,
    near: (greeting, place) => `${greeting}，又到${place}附近了。`,
  },
  farFrom: (greeting, city, distance) => `${greeting}，这里距离${city}大约${distance}。`,
  size: {
    village: (people) => `这是一个约有${people}人的小地方。`,
    town: (people) => `这是一个约有${people}人的城镇。`,
    city: (people) => `这是一座约有${people}人的城市。`,
  },
  nearestCity: (city, distance) => `它距离${city}大约${distance}。`,
  distance: {
    km: (count) => `${count}公里`,
    mi: (count) => `${count}英里`,
  },
  weather: {
    clear: '天空晴朗。',
    cloud: '天空多云。',
    rain: '正在下雨，请慢慢开。',
    snow: '正在下雪，请小心驾驶。',
    fog: '有雾，请注意安全。',
  },
  timeOfDay: {
    morning: ['祝您上午愉快。', '请享受上午的旅程。', '愿您今早一路顺风。'],
    afternoon: ['祝您下午愉快。', '请享受午后的旅程。', '愿您下午一路顺风。'],
    evening: ['祝您晚上愉快。', '请享受傍晚的旅程。', '愿您今晚一路顺风。'],
    night: ['夜间行车，请注意安全。', '愿您今夜一路平安。', '夜深了，请保持清醒。'],
  },
  started: '导览已开始。',
  credit: '内容来自维基百科。',
  voiceTest: '行车途中，导览就是这个声音。',
  samples: {
    storyteller: '每条路都是一个故事，下一幕就在山的那一边。',
    historian: '每座城镇都有它的起点，让我为您讲讲来历。',
    companion: '您只管开车，好看的和好吃的由我来介绍。',
    wit: '每个地方都有点怪脾气，我一个也不会放过。',
  },
  refusal: /抱歉|对不起|我(无法|不能)|作为(一个)?(AI|人工智能)|语言模型/,
};
