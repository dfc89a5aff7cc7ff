import { Platform } from 'react-native';
import type { Fetch } from '../../src/wikipedia/WikipediaHttp';

/** The real Wikipedia. A browser must ask for cross-origin access, and may not set our headers. */
export const liveFetch: Fetch = (address, init) => {
  if (Platform.OS !== 'web') return fetch(address, init);
  const url = new URL(address);
  if (url.search) url.searchParams.set('origin', '*');
  return fetch(url, { ...init, headers: {} });
};
