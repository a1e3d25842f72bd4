import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/signIn';

export default {
  title: '로그인',
  addressStep: '이메일',
  codeStep: '인증번호',
  addressTitle: '이메일로 로그인',
  addressLine:
    '인증번호를 보내 드려요. 비밀번호는 필요 없고, 처음 로그인하면 계정이 만들어져요.',
  address: '이메일 주소',
  addressExample: 'name@example.com',
  sendCode: '인증번호 받기',
  haveCode: '이미 인증번호가 있어요',
  codeTitle: '메일함을 확인하세요',
  codeLine: '{{email}} 주소로 {{length}}자리 숫자를 보냈어요.',
  code: '인증번호',
  codeHint: '{{minutes}}분 동안 유효해요. 스팸함도 확인해 보세요.',
  resend: '인증번호 다시 받기',
  resendIn: '{{seconds}}초 후 다시 받기',
  resent: '새 인증번호를 보냈어요.',
  otherAddress: '다른 주소 사용',
  done: '로그인했어요.',
  lapsed: '로그아웃됐어요. 계속하려면 다시 로그인해 주세요.',
  neededTitle: '로그인이 필요해요',
  neededLine: '계정에 저장되는 내용이에요.',
} satisfies Translated<typeof en>;
