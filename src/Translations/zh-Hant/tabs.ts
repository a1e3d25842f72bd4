import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/tabs';

export default {
  Map: '地圖',
  Songs: '歌曲',
  Scores: '成績',
  Tools: '工具',
  Me: '我的',
  Maintain: '管理',
} satisfies Translated<typeof en>;
