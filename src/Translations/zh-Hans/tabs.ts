import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/tabs';

export default {
  Map: '地图',
  Songs: '曲目',
  Scores: '成绩',
  Tools: '工具',
  Me: '我的',
  Maintain: '管理',
} satisfies Translated<typeof en>;
