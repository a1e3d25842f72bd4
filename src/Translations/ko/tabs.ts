import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/tabs';

export default {
  Map: '지도',
  Songs: '수록곡',
  Scores: '성적',
  Tools: '도구',
  Me: '내 정보',
  Maintain: '관리',
} satisfies Translated<typeof en>;
