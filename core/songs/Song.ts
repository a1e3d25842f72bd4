export interface Chart {
  id: string;
  songId: string;
  difficulty: string;
  level: string;
  constant: number | null;
  notes: number | null;
  /** `YYYY-MM-DD`; null falls back on the song's date. */
  addedAt: string | null;
}

export interface Song {
  id: string;
  revision: number;
  gameId: string;
  title: string;
  artist: string;
  genre: string;
  reading: string | null;
  aliases: string[];
  /** `YYYY-MM-DD` */
  addedAt: string | null;
  bpm: number | null;
  /** The low end, where the tempo varies. */
  bpmMin: number | null;
  charts: Chart[];
}
