import { ALSACE } from '../../dev/samples/routes';

export const { ribeauville, hunawihr, riquewihr, kaysersberg } = ALSACE;

export const colmar = { lat: 48.0808, lon: 7.3558 };
export const strasbourg = { lat: 48.5839, lon: 7.7455 };
export const uji = { lat: 34.8904, lon: 135.8033 };
export const viennaVirginia = { lat: 38.9012, lon: -77.2653 };
export const nevadaDesert = { lat: 39.0, lon: -116.5 };
