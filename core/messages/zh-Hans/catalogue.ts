import type {Translated} from '../Translator';
import type en from '../en/catalogue';

export default {
  colour: '请输入色值，例如 #E4007F。',
  https: '请输入以 https:// 开头的网址。',
  time: '请输入时间，例如 10:00。',
  hours: '请写成 Mon-Fri 10:00-23:00; Sun closed 的格式，或逐日设置。',
  timeZone: '请输入时区，例如 Asia/Shanghai。',
  weekdays: '星期只能是 0（周日）到 6。',
  noPoint: '0, 0 在海上，请输入机厅的实际位置。',
  bpmRange: '请输入低于最高 BPM 的数值。',
  noCharts: '请至少为一张谱面填写等级。',
  unknownGame: '该游戏已不存在。',
  gameNameTaken: '已有名为“{{name}}”的游戏。',
  gameInUse:
    '该游戏仍在使用中，无法删除（机台 {{machines, number}} 条、曲目 {{songs, number}} 首）。',
  nothingToRestore: '没有可恢复的内容：已经撤销，或之后又被修改过。',
} satisfies Translated<typeof en>;
