import type {Translated} from '../Translator';
import type en from '../en/cabinet';

export default {
  screenshot: {
    saved: '截图已保存到照片',
    denied: '请在“设置”中允许访问照片，才能保存截图',
    failed: '无法保存截图，请检查存储空间。',
  },
  notErased: '无法清除登录信息，请重启应用再试。',
  wholeRange: '请输入 {{min, number}} 到 {{max, number}} 的整数。',
  decimalRange: '请输入 {{min}} 到 {{max}}，精确到 {{step}}。',
  lampNeedsScore: '{{lamp}} 需要 {{score, number}} 分。',
  lampNeedsPercent: '{{lamp}} 至少需要 {{score, number}}%。',
  queue: {
    turn: '轮到你了！',
    over: '你这一局的时间到了。',
    moved_other: '一局结束，前面还有 {{count, number}} 人。',
  },
} satisfies Translated<typeof en>;
