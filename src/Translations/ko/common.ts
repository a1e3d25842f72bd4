import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/common';

export default {
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  clear: '초기화',
  clearSearch: '검색어 지우기',
  search: '검색',
  noMatch: '일치하는 항목이 없어요.',
  done: '완료',
  save: '저장',
  edit: '편집',
  delete: '삭제',
  retry: '다시 시도',
  step: '{{total}}단계 중 {{number}}단계: {{name}}',
  loading: '불러오는 중',
  loadFailed: '불러오지 못했어요',
  offline: '오프라인 – 저장된 데이터 표시 중',
  slow: '응답 없음 – 저장된 데이터 표시 중',
  crashTitle: '문제가 발생했어요',
  crashLine: '설정과 임시 저장 글은 그대로 있어요.',
  restart: '다시 시작',
} satisfies Translated<typeof en>;
