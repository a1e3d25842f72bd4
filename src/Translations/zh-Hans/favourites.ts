import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/favourites';

export default {
  title: '我的收藏',
  add: '加入收藏',
  remove: '取消收藏',
  from: '与{{place}}的距离',
  emptyTitle: '还没有收藏',
  emptyLine: '点一下机厅的爱心，就能在所有设备上看到。',
  findVenues: '查找机厅',
} satisfies Translated<typeof en>;
