import type {Translated} from '../Translator';
import type en from '../en/errors';

export default {
  unauthorized: '계속하려면 로그인해 주세요.',
  forbidden: '관리자만 할 수 있어요.',
  notFound: '더 이상 없는 항목이에요.',
  conflict: '그사이 다른 사람이 변경했어요.',
  tooLarge: '용량이 너무 커서 보낼 수 없어요.',
  invalid: '입력한 내용을 확인해 주세요.',
  unreadable: '요청을 읽지 못했어요.',
  tooOften: '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
  unavailable: '지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
  internal: '서버에 문제가 생겼어요. 다시 시도해 주세요.',
} satisfies Translated<typeof en>;
