import type {Translated} from '../Translator';
import type en from '../en/device';

export default {
  offline: '没有网络连接，请联网后重试。',
  timeout: '服务器响应超时，请重试。',
  storageFull: '无法保存到本机，请清理存储空间。',
} satisfies Translated<typeof en>;
