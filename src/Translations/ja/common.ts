import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/common';

export default {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  clear: 'クリア',
  clearSearch: '検索をクリア',
  search: '検索',
  noMatch: '一致するものがありません。',
  done: '完了',
  save: '保存',
  edit: '編集',
  delete: '削除',
  retry: '再試行',
  step: 'ステップ{{number}}/{{total}}：{{name}}',
  loading: '読み込み中',
  loadFailed: '読み込めませんでした',
  offline: 'オフライン：保存データを表示中',
  slow: '応答なし：保存データを表示中',
  crashTitle: '問題が発生しました',
  crashLine: '設定と下書きは残っています。',
  restart: '再起動',
} satisfies Translated<typeof en>;
