import memoize from 'lodash/memoize';
import {useTranslation} from 'react-i18next';

const DAY = {month: 'short', day: 'numeric'} as const;

// Making a formatter is slow on a phone.
const formatsFor = memoize((language: string) => ({
  thisYear: new Intl.DateTimeFormat(language, {
    ...DAY,
    hour: 'numeric',
    minute: '2-digit',
  }),
  earlier: new Intl.DateTimeFormat(language, {...DAY, year: 'numeric'}),
}));

/** Words when something happened: its day, with the time or else the year. */
const useMoment = (): ((instant: string) => string) => {
  const {thisYear, earlier} = formatsFor(useTranslation().i18n.language);
  return instant => {
    const date = new Date(instant);
    const recent = date.getFullYear() === new Date().getFullYear();
    return (recent ? thisYear : earlier).format(date);
  };
};

export default useMoment;
