import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/signIn';

export default {
  title: '登录',
  addressStep: '邮箱',
  codeStep: '验证码',
  addressTitle: '你的邮箱',
  addressLine: '我们会给你发送验证码。无需密码，首次登录即自动注册。',
  address: '邮箱地址',
  addressExample: 'name@example.com',
  sendCode: '发送验证码',
  haveCode: '我已有验证码',
  codeTitle: '请查收邮件',
  codeLine: '已将 {{length}} 位验证码发送至 {{email}}。',
  code: '验证码',
  codeHint: '{{minutes}} 分钟内有效。也请查看垃圾邮件。',
  resend: '重新发送',
  resendIn: '{{seconds}} 秒后可重发',
  resent: '新的验证码已发送。',
  otherAddress: '换一个邮箱',
  done: '已登录。',
  lapsed: '登录已失效，请重新登录。',
  neededTitle: '登录后即可查看',
  neededLine: '这些内容保存在你的账号中。',
} satisfies Translated<typeof en>;
