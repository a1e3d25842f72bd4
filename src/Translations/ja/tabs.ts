import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/tabs';

export default {
  Map: 'マップ',
  Songs: '楽曲',
  Scores: 'スコア',
  Tools: 'ツール',
  Me: 'マイページ',
  Maintain: '管理',
} satisfies Translated<typeof en>;
