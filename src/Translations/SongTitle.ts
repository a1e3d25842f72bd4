import type {TFunction} from 'i18next';
import type {Song} from '../../core/songs/Song';

/** With a placeholder for a title that is only space. */
export const songTitle = (song: Song, t: TFunction): string =>
  song.title.trim() || t('songs.untitled');
