import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/me';

export default {
  eyebrow: '계정 및 설정',
  guestTitle: '게스트로 이용 중',
  guestLine: '로그인하면 즐겨찾기와 오류 제보를 이용할 수 있어요.',
  roles: {player: '플레이어', maintainer: '관리자'},
  rename: '닉네임 변경',
  name: '닉네임',
  nameHint: '제보와 답글 옆에 표시돼요.',
  theme: '테마',
  themes: {system: '시스템', light: '라이트', dark: '다크'},
  app: '앱',
  language: '언어',
  languageName: '한국어',
  languageLine: '기기 설정에 따름',
  version: '버전',
  account: '계정',
  signOut: '로그아웃',
  signOutQuestion: '로그아웃할까요?',
  signOutLine_other:
    '보내지 않은 임시 저장 글 {{count}}개가 이 휴대폰에서 삭제돼요.',
  signedOut: '로그아웃했어요.',
  delete: '계정 삭제',
  deleteQuestion: '계정을 삭제할까요?',
  deleteLine:
    '이메일 주소, 즐겨찾기, 임시 저장 글, 제보와 사진이 영구 삭제되고 모든 기기에서 로그아웃돼요.',
  deleted: '계정을 삭제했어요.',
  privacy: {
    title: '개인정보 보호',
    phone: '이 휴대폰에만 저장',
    phoneLine: '내 위치, 설정, 도구, 임시 저장 글. 광고나 이용 분석은 없어요.',
    server: '계정에 저장',
    serverLine:
      '이메일 주소, 닉네임, 즐겨찾기, 제보. 제보는 본인과 관리자만 볼 수 있고 사진의 위치 정보는 지워져요.',
    map: '지도',
    mapLine:
      '지도를 그리는 Mapbox에 IP 주소, 화면에 보이는 영역, 사용량 집계용 식별자가 전달돼요. 장소 검색어는 Beatroam 서버로 전송되지만 저장되지 않아요.',
    portals: '성적 사이트',
    portalsLine:
      '로그인은 공식 사이트에서 직접 해요. Beatroam은 비밀번호를 읽지 않으며 브라우저를 닫으면 로그아웃돼요.',
  },
} satisfies Translated<typeof en>;
