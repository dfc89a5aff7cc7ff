import { Location } from 'expo-location/next';
import type { ReverseGeocoder } from '../places/TownLookup';

// The older `reverseGeocodeAsync` throws in the background on Android, and takes no language.
export const geocoder: ReverseGeocoder = {
  async reverse(latitude, longitude, locale) {
    const addresses = await Location.reverseGeocode({ latitude, longitude }, { locale });
    const address = addresses.find(({ city }) => city);
    return address ? { city: address.city, country: address.isoCountryCode } : null;
  },
};
