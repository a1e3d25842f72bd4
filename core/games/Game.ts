export interface Portal {
  label: string;
  url: string;
}

export interface Game {
  id: string;
  revision: number;
  name: string;
  /** `#RRGGBB` */
  color: string;
  portalUrl: string | null;
  extraPortals: Portal[];
  difficultyNames: string[];
  ratingFormula: string | null;
}
