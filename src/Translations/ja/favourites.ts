import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/favourites';

export default {
  title: 'お気に入り',
  add: 'お気に入りに追加',
  remove: 'お気に入りから外す',
  from: '{{place}}からの距離',
  emptyTitle: 'お気に入りはありません',
  emptyLine: '店舗のハートをタップすると、どの端末でもここに表示されます。',
  findVenues: '店舗を探す',
} satisfies Translated<typeof en>;
