import type {Translated} from '../Translator';
import type en from '../en/errors';

export default {
  unauthorized: '请登录后继续。',
  forbidden: '只有管理员可以执行此操作。',
  notFound: '该内容已不存在。',
  conflict: '在此期间有人修改了该内容。',
  tooLarge: '内容太大，无法发送。',
  invalid: '有些内容需要修改。',
  unreadable: '无法读取该请求。',
  tooOften: '请求过于频繁，请稍后重试。',
  unavailable: '服务暂时不可用，请稍后重试。',
  internal: '服务器出错了，请重试。',
} satisfies Translated<typeof en>;
