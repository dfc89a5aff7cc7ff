import { de as dateLocale } from 'date-fns/locale/de';
import type { ScreenText } from './en';

export const de: ScreenText = {
  dateLocale,
  common: {
    cancel: 'Abbrechen',
    dismiss: 'Schließen',
    retry: 'Erneut versuchen',
    openSettings: 'Einstellungen öffnen',
    allow: 'Standort erlauben',
  },
  tabs: {
    guide: 'Führung',
    magazine: 'Magazin',
    settings: 'Einstellungen',
  },
  onboarding: {
    next: 'Weiter',
    finish: 'Fortfahren',
    page: (page, count) => `Seite ${page} von ${count}`,
    storyTitle: 'Jeder Ort hat eine Geschichte',
    story:
      'Starten und losfahren. Wenn Sie einen Ort erreichen, wird die Musik leiser und Sie hören eine kurze, wahre Geschichte. Auf jeder Straße, freihändig, mit oder ohne Empfang.',
    locationTitle: 'Unterwegs immer dabei',
    location:
      'Ihr Telefon fragt zweimal. Erlauben Sie den genauen Standort, damit der Ort erkannt wird, und dann „Immer“, damit es auch bei gesperrtem Bildschirm oder hinter einer Karten-App weitergeht.',
  },
  privacy: {
    title: 'Kein Konto, kein Tracking',
    developer:
      'An den Entwickler wird nichts gesendet. Ihr Verlauf bleibt auf diesem Telefon und kommt in kein Backup.',
    others:
      'Für den Ortsnamen gehen Positionen an den Geodienst Ihres Telefons, etwa von Apple oder Google. Für die Geschichte gehen Ortsnamen und gerundete Koordinaten an Wikipedia. Beide sehen Ihre IP-Adresse.',
    model:
      'Diese Version nutzt Googles ML Kit für das Modell auf dem Gerät. ML Kit sendet Nutzungsdaten an Google.',
  },
  states: {
    idle: 'Bereit',
    guiding: 'Aktiv',
    preparing: 'Sucht',
    speaking: 'Erzählt',
    paused: 'Pausiert',
  },
  guide: {
    start: 'Führung starten',
    stop: 'Führung beenden',
    pause: 'Pause',
    resume: 'Weiter',
    replay: 'Nochmal',
    check: 'Wo bin ich hier?',
    waiting: 'Warte auf Standort',
    waitingHint: 'Freier Himmel hilft',
    near: (place) => `Nahe ${place}`,
    nearCity: (city, distance) => `Nahe ${city}, ${distance}`,
    comingUp: 'Als Nächstes',
    persona: 'Persona',
    personaHint: 'Wechselt zur nächsten Persona',
  },
  sources: {
    ondevice: 'Auf Gerät',
    wikipedia: 'Wikipedia',
    template: 'Vorlage',
  },
  problems: {
    noPermission: 'Ohne Ihren Standort lässt sich der Ort nicht erkennen.',
    switchedOff: 'Die Ortung ist auf diesem Telefon ausgeschaltet.',
    approximate: 'Der ungefähre Standort reicht nicht. Erlauben Sie den genauen.',
    foregroundOnly: 'Die Führung läuft nur, solange die App zu sehen ist.',
  },
  notices: {
    saveFailed: 'Das Speichern ist fehlgeschlagen. Geben Sie Speicherplatz frei.',
    clearFailed:
      'Der Verlauf wurde nicht gelöscht. Geben Sie Speicher frei und versuchen Sie es erneut.',
    audioBusy: 'Ein Anruf belegt den Ton. Versuchen Sie es danach erneut.',
    linkFailed: 'Keine App konnte das öffnen. Installieren Sie einen Browser oder eine Karten-App.',
    stoppedParked: 'Die Führung wurde nach 45 Minuten Stillstand beendet, um Akku zu sparen.',
    stoppedNoLocation: 'Die Führung wurde beendet, weil der Standort fehlte.',
    noVoice: (language) =>
      `Keine Stimme für ${language}. Laden Sie eine in den Telefoneinstellungen unter Sprachausgabe.`,
  },
  magazine: {
    empty: 'Noch keine Geschichten – starten Sie die Führung.',
    toGuide: 'Zur Führung',
    play: 'Noch einmal hören',
    stop: 'Wiedergabe beenden',
    credit: (title) => `Bearbeitet nach Wikipedia, „${title}“`,
    explore: 'Entdecken',
    links: 'Weiterführende Links',
    map: 'In Karten öffnen',
    linksLoading: 'Weitere Links werden gesucht …',
    linksFailed: 'Weitere Links konnten nicht geladen werden.',
    history: 'Verlauf',
  },
  themes: {
    heritage: 'Kulturerbe',
    food: 'Essen',
    views: 'Aussichten',
    nature: 'Natur',
    markets: 'Märkte',
    museums: 'Museen',
  },
  presets: {
    storyteller: {
      name: 'Filmreifer Erzähler',
      short: 'Erzähler',
      taste: 'Dramatik und Landschaft',
    },
    historian: {
      name: 'Ortschronist',
      short: 'Chronist',
      taste: 'Ursprünge und Jahreszahlen',
    },
    companion: {
      name: 'Freundlicher Beifahrer',
      short: 'Beifahrer',
      taste: 'Sehenswertes und Essen',
    },
    wit: {
      name: 'Munterer Spaßvogel',
      short: 'Spaßvogel',
      taste: 'Kurioses und Rekorde',
    },
  },
  personas: {
    title: 'Personas',
    presets: 'Vorgaben',
    custom: 'Eigene Personas',
    empty: 'Tippen Sie auf +, um eine Persona mit eigenem Stil anzulegen.',
    swipeHint: 'Zum Löschen nach links wischen.',
    full: (count) => `Mehr als ${count} Personas sind nicht möglich. Löschen Sie zuerst eine.`,
    add: 'Persona hinzufügen',
    hear: (name) => `${name} anhören`,
    edit: (name) => `${name} bearbeiten`,
    delete: 'Löschen',
  },
  editor: {
    newTitle: 'Neue Persona',
    editTitle: 'Persona bearbeiten',
    save: 'Sichern',
    name: 'Name',
    style: 'Stilvorgabe',
    styleExample: 'Ein alter Kapitän, der alles mit dem Leben an Bord vergleicht.',
    tooShort: (count) => `Mindestens ${count} Zeichen eingeben.`,
    tooLong: (count) => `Höchstens ${count} Zeichen eingeben.`,
    nameMissing: 'Geben Sie einen Namen ein.',
    addTone: 'Tonfall hinzufügen',
    tones: ['Herzlich', 'Verspielt', 'Dramatisch', 'Ruhig', 'Poetisch', 'Für Kinder'],
    takesAfter: 'Vorbild',
    takesAfterHint:
      'Ihr ganzer Stil braucht ein Telefon mit eigenem Sprachmodell. Sonst gelten Begrüßungen und Themenwahl dieser Vorgabe.',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Ihre Eingaben sind nicht gesichert.',
    discard: 'Verwerfen',
  },
  settings: {
    voice: 'Stimme',
    language: 'Sprache der Führung',
    rate: 'Sprechtempo',
    voiceTest: 'Stimme testen',
    mode: 'Erzählmodus',
    driving: 'Unterwegs',
    gap: 'Mindestpause zwischen Orten',
    minutes: (count) => `${count} Min.`,
    miles: 'Entfernungen in Meilen',
    app: 'Diese App',
    replayOnboarding: 'Einführung wiederholen',
    clear: 'Verlauf löschen',
    clearMessage:
      'Alle Geschichten, besuchten Orte und gespeicherten Artikel werden gelöscht. Personas und Einstellungen bleiben.',
  },
  modes: {
    auto: {
      name: 'Automatisch',
      detail: 'Modell auf dem Gerät, dann Wikipedia, dann Vorlage',
    },
    wikipedia: {
      name: 'Immer Wikipedia',
      detail: 'Sätze direkt aus dem Artikel',
    },
    template: {
      name: 'Immer Vorlage',
      detail: 'Sendet nichts an Wikipedia',
    },
  },
  about: {
    title: 'Datenschutz und Quellen',
    credits: 'Quellen',
    wikipedia: 'Die Geschichten beruhen auf Artikeln der Wikipedia-Mitwirkenden.',
    geoNames: 'Die mitgelieferten Orte beruhen auf GeoNames.',
    licences: 'Open-Source-Lizenzen',
  },
  startFailed: {
    title: 'Ihre Daten ließen sich nicht öffnen',
    body: 'Es wurde nichts gelöscht. Geben Sie Speicher frei oder starten Sie das Telefon neu.',
  },
  notification: {
    title: 'Führung läuft',
    body: 'Folgt der Straße, um von jedem Ort zu erzählen.',
  },
};
