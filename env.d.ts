// Inlined at build time, and only into index.js (see babel.config.js).
declare module '@env' {
  export const API_URL: string;
  export const MAPBOX_TOKEN: string | undefined;
}
