import type {Translated} from '../Translator';
import type en from '../en/errors';

export default {
  unauthorized: '続けるにはログインしてください。',
  forbidden: 'この操作は管理者のみ行えます。',
  notFound: 'このデータは存在しません。',
  conflict: 'ほかの人が先に変更しました。',
  tooLarge: 'サイズが大きすぎて送信できません。',
  invalid: '入力内容を確認してください。',
  unreadable: 'リクエストを読み取れませんでした。',
  tooOften: 'リクエストが多すぎます。少し待ってからお試しください。',
  unavailable: '現在サービスを利用できません。しばらくしてからお試しください。',
  internal: 'サーバーで問題が発生しました。もう一度お試しください。',
} satisfies Translated<typeof en>;
