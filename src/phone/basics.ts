import * as Crypto from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '../services';

/** The services that are one library call each. */
export const basics = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  newId: () => Crypto.randomUUID(),
  sha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  publisherContact: process.env.EXPO_PUBLIC_WIKIPEDIA_CONTACT,
} satisfies Partial<Services>;
