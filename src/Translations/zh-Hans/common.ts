import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/common';

export default {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  clear: '清除',
  clearSearch: '清除搜索',
  search: '搜索',
  noMatch: '没有匹配的结果。',
  done: '完成',
  save: '保存',
  edit: '编辑',
  delete: '删除',
  retry: '重试',
  step: '第 {{number}} 步，共 {{total}} 步：{{name}}',
  loading: '加载中',
  loadFailed: '加载失败',
  offline: '当前离线，显示已保存的数据',
  slow: '连接超时，显示已保存的数据',
  crashTitle: '出错了',
  crashLine: '你的设置和草稿都还在。',
  restart: '重新启动',
} satisfies Translated<typeof en>;
