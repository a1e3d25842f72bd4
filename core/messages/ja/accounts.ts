import type {Translated} from '../Translator';
import type en from '../en/accounts';

export default {
  badAddress: 'name@example.com のような形式で入力してください。',
  badCode: 'メールに記載の{{length}}桁の数字を入力してください。',
  wrongCode: 'コードが違います。最新のメールのコードを入力してください。',
  lapsedCode:
    'コードの期限が切れたか、試行回数を超えました。再送信してください。',
  tooManyCodes_other:
    'コードの送信回数が上限に達しました。{{count}}分後にお試しください。',
  mailDown:
    'メールを送信できませんでした。アドレスを確認するか、しばらくしてからお試しください。',
  mailSubject: 'Beatroamの認証コード：{{code}}',
  mailText:
    'Beatroamのログイン用認証コード：{{code}}\n\n{{minutes}}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。',
} satisfies Translated<typeof en>;
