import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/scores';

export default {
  eyebrow: '官方网站',
  recent: '最近使用',
  all: '成绩网站',
  others: '其他网站',
  mainSite: '主站',
  named: '{{game}} · {{label}}',
  privacy:
    '你是在游戏官网登录。Beatroam 不会读取你的密码，关闭浏览器即退出登录。',
  emptyTitle: '还没有成绩网站',
  emptyLine: '告诉我们你需要哪款游戏的网站。',
  suggest: '建议添加网站',
  close: '关闭并退出登录',
  switch: '切换网站',
  switchFrom: '切换网站。当前是 {{name}}（{{host}}）',
  back: '上一页',
  reload: '刷新',
  home: '网站首页',
  openOutside: '用浏览器打开',
  noBrowser: '没有浏览器能打开此页面。',
  refused: '这里只能打开安全（https）页面。',
  pageFailed: '无法打开此页面',
  unavailable: '无法清除之前的登录信息，因此不会打开浏览器。',
  screenshot: '保存截图',
} satisfies Translated<typeof en>;
