import type {Translated} from '../Translator';
import type en from '../en/device';

export default {
  offline: '通信できません。オンラインになってからお試しください。',
  timeout: 'サーバーから応答がありません。もう一度お試しください。',
  storageFull: 'この端末に保存できませんでした。空き容量を増やしてください。',
} satisfies Translated<typeof en>;
