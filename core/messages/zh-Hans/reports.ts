import type {Translated} from '../Translator';
import type en from '../en/reports';

export default {
  tooManyImages: '最多只能添加 {{max}} 张图片。',
  tooMuchAttached: '最多只能添加 {{max}} 张图片，每张不超过 {{size}} MB。',
  imageTooHeavy: '有图片超过 {{max}} MB，请选择较小的图片。',
  imageTooDetailed: '有图片超过 {{max}} 百万像素，请选择较小的图片。',
  notAPicture: '第 {{number}} 个附件不是可读取的 JPEG、PNG 或 WebP 图片。',
  targetGone: '反馈对象不存在，请更改或移除对象。',
  tooManyThisHour_other:
    '你这一小时内提交的反馈较多，请在 {{count}} 分钟后重试。',
  tooManyOpen: '你有 {{max}} 条待处理的反馈，请等部分处理后再提交。',
  notOpen: '管理员已开始处理这条反馈，因此无法删除。',
  settled: '这条反馈已处理完毕，无法再回复。',
  oneStep: '反馈会从“待处理”进入“处理中”，再变为“已修正”或“未采纳”。',
  movedOn: '这条反馈的状态已经变更。',
} satisfies Translated<typeof en>;
