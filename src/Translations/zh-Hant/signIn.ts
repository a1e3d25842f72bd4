import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/signIn';

export default {
  title: '登入',
  addressStep: '電子郵件',
  codeStep: '驗證碼',
  addressTitle: '你的電子郵件',
  addressLine: '我們會寄驗證碼給你。不需要密碼，首次登入就會建立帳號。',
  address: '電子郵件地址',
  addressExample: 'name@example.com',
  sendCode: '寄送驗證碼',
  haveCode: '我已經有驗證碼',
  codeTitle: '請查看收件匣',
  codeLine: '已將 {{length}} 位數驗證碼寄到 {{email}}。',
  code: '驗證碼',
  codeHint: '{{minutes}} 分鐘內有效。也請查看垃圾郵件。',
  resend: '重寄驗證碼',
  resendIn: '{{seconds}} 秒後可重寄',
  resent: '新的驗證碼已寄出。',
  otherAddress: '改用其他地址',
  done: '已登入。',
  lapsed: '你已被登出，請重新登入以繼續。',
  neededTitle: '登入後即可查看',
  neededLine: '這些內容會存在你的帳號。',
} satisfies Translated<typeof en>;
