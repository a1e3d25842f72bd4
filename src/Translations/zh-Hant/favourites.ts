import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/favourites';

export default {
  title: '我的收藏',
  add: '加入收藏',
  remove: '取消收藏',
  from: '與{{place}}的距離',
  emptyTitle: '還沒有收藏',
  emptyLine: '點一下店家的愛心，就能在所有裝置上看到。',
  findVenues: '尋找店家',
} satisfies Translated<typeof en>;
