import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/scores';

export default {
  eyebrow: '공식 사이트',
  recent: '최근',
  all: '성적 사이트',
  others: '다른 사이트',
  mainSite: '기본 사이트',
  named: '{{game}} · {{label}}',
  privacy:
    '로그인은 각 게임의 공식 사이트에서 해요. Beatroam은 비밀번호를 읽지 않으며 브라우저를 닫으면 로그아웃돼요.',
  emptyTitle: '아직 성적 사이트가 없어요',
  emptyLine: '어떤 게임의 사이트가 필요한지 알려 주세요.',
  suggest: '사이트 제안',
  close: '닫고 로그아웃',
  switch: '사이트 전환',
  switchFrom: '사이트 전환. 현재 {{name}}, {{host}}',
  back: '이전 페이지',
  reload: '새로고침',
  home: '사이트 홈',
  openOutside: '브라우저에서 열기',
  noBrowser: '이 페이지를 열 수 있는 브라우저가 없어요.',
  refused: '보안(https) 페이지만 열 수 있어요.',
  pageFailed: '페이지를 열지 못했어요',
  unavailable: '이전 로그인 정보를 지우지 못해 브라우저를 열 수 없어요.',
  screenshot: '스크린샷 저장',
} satisfies Translated<typeof en>;
