import type {Translated} from '../Translator';
import type en from '../en/accounts';

export default {
  badAddress: 'name@example.com 형식의 이메일 주소를 입력해 주세요.',
  badCode: '메일로 받은 숫자 {{length}}자리를 입력해 주세요.',
  wrongCode: '인증번호가 맞지 않아요. 가장 최근 메일의 번호를 입력해 주세요.',
  lapsedCode: '인증번호가 만료됐거나 시도 횟수를 넘었어요. 새로 받아 주세요.',
  tooManyCodes_other:
    '인증번호를 너무 많이 요청했어요. {{count}}분 후에 다시 시도해 주세요.',
  mailDown:
    '메일을 보내지 못했어요. 주소를 확인하거나 잠시 후 다시 시도해 주세요.',
  mailSubject: 'Beatroam 인증번호: {{code}}',
  mailText:
    'Beatroam 로그인 인증번호: {{code}}\n\n{{minutes}}분 안에 한 번만 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시해 주세요.',
} satisfies Translated<typeof en>;
