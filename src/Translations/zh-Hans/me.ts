import type {Translated} from '../../../core/messages/Translator';
import type en from '../en/me';

export default {
  eyebrow: '账号与设置',
  guestTitle: '当前为游客',
  guestLine: '登录后即可收藏机厅、反馈错误。',
  roles: {player: '玩家', maintainer: '管理员'},
  rename: '修改昵称',
  name: '昵称',
  nameHint: '会显示在你的反馈和回复旁。',
  theme: '主题',
  themes: {system: '跟随系统', light: '浅色', dark: '深色'},
  app: '应用',
  language: '语言',
  languageName: '简体中文',
  languageLine: '跟随设备设置',
  version: '版本',
  account: '账号',
  signOut: '退出登录',
  signOutQuestion: '要退出登录吗？',
  signOutLine_other: '{{count}} 份未提交的草稿将从本机删除。',
  signedOut: '已退出登录。',
  delete: '注销账号',
  deleteQuestion: '要注销账号吗？',
  deleteLine:
    '你的邮箱地址、收藏、草稿、反馈及其图片将被永久删除，所有设备都会退出登录。',
  deleted: '账号已注销。',
  privacy: {
    title: '隐私',
    phone: '仅保存在本机',
    phoneLine: '你的位置、设置、工具和草稿。没有广告，也不做统计分析。',
    server: '保存在你的账号',
    serverLine:
      '你的邮箱地址、昵称、收藏和反馈。反馈仅你和管理员可见，图片的位置信息会被去除。',
    map: '地图',
    mapLine:
      '地图由 Mapbox 绘制，它会收到你的 IP 地址、屏幕上的范围，以及用于统计用量的标识符。地点搜索会发送到我们的服务器，但不会保留。',
    portals: '成绩网站',
    portalsLine:
      '你是直接在官网登录。Beatroam 不会读取你的密码，关闭浏览器即退出登录。',
  },
} satisfies Translated<typeof en>;
