export const HANG = () => new Promise(() => {});

export const FAIL = () => Promise.reject(new Error('The geocoder failed'));

export const town =
  (city, country = 'FR') =>
  async () => ({ city, country });

/** Gives these answers in turn, and then the last one for ever. */
export function scriptedGeocoder(...answers) {
  return { reverse: () => (answers.length > 1 ? answers.shift() : answers[0])() };
}
