import type {Venue} from './Venue';

// Maps of mainland China are offset from WGS-84 by some 500 m, so there a
// venue is looked up by its words.
const OFFSET_ZONES = ['Asia/Shanghai', 'Asia/Urumqi'];

// In a geo link, parentheses enclose the label.
const escape = (text: string): string =>
  encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** The link that opens the system's maps app on the venue. */
export const directionsLink = (venue: Venue, system: string): string => {
  const words = OFFSET_ZONES.includes(venue.timeZone)
    ? escape(`${venue.name} ${venue.address}`)
    : null;
  const point = `${venue.lat.toFixed(6)},${venue.lon.toFixed(6)}`;
  return system === 'ios'
    ? `https://maps.apple.com/?daddr=${words ?? point}`
    : `geo:0,0?q=${words ?? `${point}(${escape(venue.name)})`}`;
};
