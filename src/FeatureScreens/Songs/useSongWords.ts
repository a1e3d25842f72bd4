import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Song} from '../../../core/songs/Song';
import {remember} from '../../../core/text/Remember';

// Making a format, and each use of one, is a native call under Hermes.
const formatsOf = memoize((language: string) => {
  const days = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(language, {
      ...options,
      day: 'numeric',
      timeZone: 'UTC',
    });
    return remember(day => format.format(new Date(day)));
  };
  const numbers = (options?: Intl.NumberFormatOptions) => {
    const format = new Intl.NumberFormat(language, options);
    return memoize((value: number) => format.format(value));
  };
  return {
    /** Takes `YYYY-MM-DD`, as `weekday` does. */
    date: days({year: 'numeric', month: 'short'}),
    weekday: days({weekday: 'long', month: 'long'}),
    number: numbers(),
    constant: numbers({minimumFractionDigits: 1}),
  };
});

interface SongWords extends ReturnType<typeof formatsOf> {
  t: TFunction;
  /** With a placeholder for a title that is only space. */
  title: (song: Song) => string;
}

/** How songs' titles, dates and figures read in the app's language. */
const useSongWords = (): SongWords => {
  const {t, i18n} = useTranslation();
  return useMemo(
    () => ({
      ...formatsOf(i18n.language),
      t,
      title: song => song.title.trim() || t('songs.untitled'),
    }),
    [i18n.language, t],
  );
};

export default useSongWords;
