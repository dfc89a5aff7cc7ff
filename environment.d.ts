declare namespace NodeJS {
  interface ProcessEnv {
    /** The publisher's e-mail address or URL, for Wikipedia's User-Agent. */
    EXPO_PUBLIC_WIKIPEDIA_CONTACT?: string;
    /** For the browser checks, where Chromium is not on PATH. */
    CHROMIUM_PATH?: string;
  }
}
