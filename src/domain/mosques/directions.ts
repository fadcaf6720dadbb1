import type {Mosque} from '../../types/mosque';
import type {DirectionsUrlFormat} from '../../types/mosquesDevice';

/** Also encodes parentheses, which delimit the label in a `geo:` URI. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

export function buildDirectionsUrl(
  {lat, lng, name}: Pick<Mosque, 'lat' | 'lng' | 'name'>,
  format: DirectionsUrlFormat,
): string {
  // `toFixed` prevents exponent notation, such as 5e-7, near the prime meridian.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return format === 'appleMaps'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}(${encodeLabel(name)})`;
}
