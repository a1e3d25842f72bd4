import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/favourites';

export default {
  title: '즐겨찾기',
  add: '즐겨찾기에 추가',
  remove: '즐겨찾기에서 삭제',
  from: '{{place}} 기준 거리',
  emptyTitle: '아직 즐겨찾기가 없어요',
  emptyLine: '오락실의 하트를 누르면 어느 기기에서든 여기에 표시돼요.',
  findVenues: '오락실 찾기',
} satisfies Translated<typeof en>;
