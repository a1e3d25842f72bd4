import type {Translated} from '../Translator';
import type en from '../en/accounts';

export default {
  badAddress: '請輸入電子郵件地址，例如 name@example.com。',
  badCode: '請輸入郵件中的 {{length}} 位數字。',
  wrongCode: '驗證碼不正確，請使用最新一封郵件中的驗證碼。',
  lapsedCode: '驗證碼已過期或嘗試次數過多，請重新索取。',
  tooManyCodes_other: '索取驗證碼的次數過多，請在 {{count}} 分鐘後再試。',
  mailDown: '郵件寄送失敗。請檢查地址，或稍後再試。',
  mailSubject: '{{code}} 是你的 Beatroam 驗證碼',
  mailText:
    '你的 Beatroam 登入驗證碼是 {{code}}\n\n{{minutes}} 分鐘內有效，只能使用一次。如果不是你本人索取的，請忽略這封郵件。',
} satisfies Translated<typeof en>;
