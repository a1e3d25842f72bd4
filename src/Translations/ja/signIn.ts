import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/signIn';

export default {
  title: 'ログイン',
  addressStep: 'メール',
  codeStep: 'コード',
  addressTitle: 'メールでログイン',
  addressLine:
    '認証コードをお送りします。パスワードは不要で、初回のログインでアカウントが作成されます。',
  address: 'メールアドレス',
  addressExample: 'name@example.com',
  sendCode: 'コードを送信',
  haveCode: '届いたコードを入力する',
  codeTitle: 'メールを確認',
  codeLine: '{{email}} に{{length}}桁のコードを送信しました。',
  code: '認証コード',
  codeHint: '{{minutes}}分間有効。迷惑メールもご確認ください。',
  resend: 'コードを再送信',
  resendIn: '再送信まで{{seconds}}秒',
  resent: '新しいコードを送信しました。',
  otherAddress: '別のアドレスを使う',
  done: 'ログインしました。',
  lapsed: 'ログアウトされました。続けるには再度ログインしてください。',
  neededTitle: 'ログインが必要です',
  neededLine: 'アカウントに保存される内容です。',
} satisfies Translated<typeof en>;
