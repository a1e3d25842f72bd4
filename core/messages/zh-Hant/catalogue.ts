import type {Translated} from '../Translator';
import type en from '../en/catalogue';

export default {
  colour: '請輸入色碼，例如 #E4007F。',
  https: '請輸入以 https:// 開頭的網址。',
  time: '請輸入時間，例如 10:00。',
  hours: '請寫成 Mon-Fri 10:00-23:00; Sun closed 的格式，或逐日設定。',
  timeZone: '請輸入時區，例如 Asia/Taipei。',
  weekdays: '星期只能是 0（週日）到 6。',
  noPoint: '0, 0 在海上，請輸入店家的實際位置。',
  bpmRange: '請輸入低於最高 BPM 的數值。',
  noCharts: '請至少為一張譜面填寫等級。',
  unknownGame: '這款遊戲已不存在。',
  gameNameTaken: '已有名為「{{name}}」的遊戲。',
  gameInUse:
    '這款遊戲仍在使用中，無法刪除（機台 {{machines, number}} 筆、歌曲 {{songs, number}} 首）。',
  nothingToRestore: '沒有可還原的內容：已經復原，或之後又變更過。',
} satisfies Translated<typeof en>;
