import type {Translated} from '../Translator';
import type en from '../en/accounts';

export default {
  badAddress: '请输入邮箱地址，例如 name@example.com。',
  badCode: '请输入邮件中的 {{length}} 位数字。',
  wrongCode: '验证码不正确，请使用最新一封邮件中的验证码。',
  lapsedCode: '验证码已过期或尝试次数过多，请重新获取。',
  tooManyCodes_other: '获取验证码过于频繁，请在 {{count}} 分钟后重试。',
  mailDown: '邮件发送失败。请检查地址，或稍后重试。',
  mailSubject: '{{code}} 是你的 Beatroam 验证码',
  mailText:
    '你的 Beatroam 登录验证码是 {{code}}\n\n{{minutes}} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件。',
} satisfies Translated<typeof en>;
