import {useTranslation} from 'react-i18next';
import type {
  HistoryAction,
  HistoryEntry,
} from '../../../../core/history/History';
import useFormats from '../../../Hooks/useFormats';
import type {ToneName} from '../../../styles/Theme';
import type {IconName} from '../../../UIElements/Icon';

const LOOKS: Record<HistoryAction, {tone: ToneName; icon: IconName}> = {
  create: {tone: 'success', icon: 'plus'},
  edit: {tone: 'accent', icon: 'pencil-outline'},
  delete: {tone: 'danger', icon: 'trash-can-outline'},
  region: {tone: 'accent', icon: 'earth'},
  import: {tone: 'warning', icon: 'tray-arrow-down'},
  restore: {tone: 'neutral', icon: 'restore'},
};

const COUNTS = ['added', 'updated', 'deleted'] as const;

interface EntryWords {
  action: {tone: ToneName; icon: IconName; label: string};
  title: string;
  author: string;
  when: string;
  /** Empty where the entry is about one record. */
  counts: string;
}

const useEntryWords = (entry: HistoryEntry): EntryWords => {
  const {t} = useTranslation();
  const {moment} = useFormats();
  const {action, authorName, byCommand} = entry;
  return {
    action: {...LOOKS[action], label: t(`maintain.history.actions.${action}`)},
    title: entry.label.trim() || t('songs.untitled'),
    author:
      authorName ??
      t(
        byCommand ? 'maintain.history.command' : 'reports.thread.deletedAuthor',
      ),
    when: moment(entry.createdAt),
    counts: COUNTS.filter(name => !entry.change && entry[name])
      .map(name =>
        t('maintain.counted', {
          name: t(`maintain.counts.${name}`),
          total: entry[name],
        }),
      )
      .join(' · '),
  };
};

export default useEntryWords;
