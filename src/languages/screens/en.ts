import { enUS as dateLocale } from 'date-fns/locale/en-US';

export type ScreenText = typeof en;

export const en = {
  dateLocale,
  common: {
    cancel: 'Cancel',
    dismiss: 'Dismiss',
    retry: 'Try again',
    openSettings: 'Open Settings',
    allow: 'Allow location',
  },
  tabs: {
    guide: 'Guide',
    magazine: 'Magazine',
    settings: 'Settings',
  },
  onboarding: {
    next: 'Next',
    finish: 'Continue',
    page: (page: number, count: number) => `Page ${page} of ${count}`,
    storyTitle: 'Every town has a story',
    story:
      'Tap Start and drive. As you enter a town, your music dips and you hear a short, true story about it. Any road, hands-free, with or without signal.',
    locationTitle: 'It follows the road with you',
    location:
      'Your phone will ask twice. Allow precise location so that the guide knows the town, then allow it all the time so that stories go on with the screen locked or a map app in front.',
  },
  privacy: {
    title: 'No account, no tracking',
    developer:
      'Nothing is sent to the developer. Your history stays on this phone and out of backups.',
    others:
      "To name a town, positions go to your phone's own geocoding service, such as Apple's or Google's. To find its story, place names and rounded coordinates go to Wikipedia. Both see your IP address.",
    model:
      "This version uses Google's ML Kit for its on-device model. ML Kit sends usage metrics to Google.",
  },
  states: {
    idle: 'Ready',
    guiding: 'Guiding',
    preparing: 'Preparing',
    speaking: 'Speaking',
    paused: 'Paused',
  },
  guide: {
    start: 'Start Guiding',
    stop: 'Stop Guiding',
    pause: 'Pause',
    resume: 'Resume',
    replay: 'Replay',
    check: 'Check This Town',
    waiting: 'Waiting for location',
    waitingHint: 'Open sky helps',
    near: (place: string) => `Near ${place}`,
    nearCity: (city: string, distance: string) => `Near ${city}, ${distance}`,
    comingUp: 'Coming up',
    persona: 'Persona',
    personaHint: 'Changes to the next persona',
  },
  sources: {
    ondevice: 'On-device',
    wikipedia: 'Wikipedia',
    template: 'Template',
  },
  problems: {
    noPermission: 'The guide needs your location to know which town you are in.',
    switchedOff: 'Location is switched off on this phone.',
    approximate: 'Approximate location cannot tell towns apart. Allow precise location.',
    foregroundOnly: 'Guiding works only while this app is on screen.',
  },
  notices: {
    saveFailed: 'That could not be saved. Free up some space on this phone.',
    clearFailed: 'History could not be cleared. Free up some space and try again.',
    audioBusy: 'A call is using the speakers. Try again when it has ended.',
    linkFailed: 'No app on this phone could open that. Install a browser or a map app.',
    stoppedParked: 'Guiding stopped after 45 minutes without moving, to save battery.',
    stoppedNoLocation: 'Guiding stopped because location was not available.',
    noVoice: (language: string) =>
      `No voice for ${language}. Add one in your phone's settings, under text-to-speech or spoken content.`,
  },
  magazine: {
    empty: 'No stories yet — start guiding.',
    toGuide: 'Go to Guide',
    play: 'Play again',
    stop: 'Stop playing',
    credit: (title: string) => `Adapted from Wikipedia, “${title}”`,
    explore: 'Explore',
    links: 'Related links',
    map: 'Open in maps',
    linksLoading: 'Looking for more links…',
    linksFailed: 'More links could not be loaded.',
    history: 'History',
  },
  themes: {
    heritage: 'Heritage',
    food: 'Food',
    views: 'Views',
    nature: 'Nature',
    markets: 'Markets',
    museums: 'Museums',
  },
  presets: {
    storyteller: {
      name: 'Cinematic storyteller',
      short: 'Storyteller',
      taste: 'Drama and landscape',
    },
    historian: {
      name: 'Local historian',
      short: 'Historian',
      taste: 'Origins and dates',
    },
    companion: {
      name: 'Friendly road companion',
      short: 'Companion',
      taste: 'Sights and food',
    },
    wit: {
      name: 'Energetic town wit',
      short: 'Town wit',
      taste: 'Oddities and records',
    },
  },
  personas: {
    title: 'Personas',
    presets: 'Presets',
    custom: 'Your personas',
    empty: 'Tap + to make a persona with a style of your own.',
    swipeHint: 'Swipe a persona left to delete it.',
    full: (count: number) =>
      `You have ${count} personas, which is the limit. Delete one to add another.`,
    add: 'Add persona',
    hear: (name: string) => `Hear ${name}`,
    edit: (name: string) => `Edit ${name}`,
    delete: 'Delete',
  },
  editor: {
    newTitle: 'New persona',
    editTitle: 'Edit persona',
    save: 'Save',
    name: 'Name',
    style: 'Style prompt',
    styleExample: 'A retired sea captain who compares everything to life on board.',
    tooShort: (count: number) => `Use at least ${count} characters.`,
    tooLong: (count: number) => `Use at most ${count} characters.`,
    nameMissing: 'Enter a name.',
    addTone: 'Add a tone',
    tones: ['Warm', 'Playful', 'Dramatic', 'Calm', 'Poetic', 'For children'],
    takesAfter: 'Takes after',
    takesAfterHint:
      "Your full style needs a phone with an on-device model. Without one, this preset's greetings and taste in facts are used.",
    discardTitle: 'Discard changes?',
    discardMessage: 'What you typed has not been saved.',
    discard: 'Discard',
  },
  settings: {
    voice: 'Voice',
    language: 'Guide language',
    rate: 'Speech rate',
    voiceTest: 'Test the voice',
    mode: 'Narration mode',
    driving: 'On the road',
    gap: 'Min gap between intros',
    minutes: (count: number) => `${count} min`,
    miles: 'Distances in miles',
    app: 'This app',
    replayOnboarding: 'Replay onboarding',
    clear: 'Clear history',
    clearMessage:
      'Every story, visited place and saved article will be erased from this phone. Your personas and settings stay.',
  },
  modes: {
    auto: {
      name: 'Auto',
      detail: 'On-device model, then Wikipedia, then a template',
    },
    wikipedia: {
      name: 'Force Wikipedia',
      detail: "The article's own sentences",
    },
    template: {
      name: 'Force Template',
      detail: 'Sends nothing to Wikipedia',
    },
  },
  about: {
    title: 'Privacy and credits',
    credits: 'Credits',
    wikipedia: "Stories are adapted from articles by Wikipedia's contributors.",
    geoNames: 'The bundled places are adapted from GeoNames.',
    licences: 'Open-source licences',
  },
  startFailed: {
    title: 'Your saved data could not be opened',
    body: 'Nothing has been erased. Free up some space or restart the phone, then try again.',
  },
  notification: {
    title: 'Guiding',
    body: 'Following the road to tell you about each town.',
  },
};
