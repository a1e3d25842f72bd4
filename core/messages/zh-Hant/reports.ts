import type {Translated} from '../Translator';
import type en from '../en/reports';

export default {
  tooManyImages: '最多只能附加 {{max}} 張圖片。',
  tooMuchAttached: '最多只能附加 {{max}} 張圖片，每張不超過 {{size}} MB。',
  imageTooHeavy: '有圖片超過 {{max}} MB，請選擇較小的圖片。',
  imageTooDetailed: '有圖片超過 {{max}} 百萬像素，請選擇較小的圖片。',
  notAPicture: '第 {{number}} 個附件不是可讀取的 JPEG、PNG 或 WebP 圖片。',
  targetGone: '回報對象不存在，請更改或移除對象。',
  tooManyThisHour_other:
    '你這一小時內送出了很多回報，請在 {{count}} 分鐘後再試。',
  tooManyOpen: '你有 {{max}} 則待處理的回報，請等部分處理後再送出。',
  notOpen: '管理員已著手處理這則回報，因此無法刪除。',
  settled: '這則回報已結案，無法再回覆。',
  oneStep: '回報會從「待處理」進入「處理中」，再成為「已修正」或「未採納」。',
  movedOn: '這則回報的狀態已經變更。',
} satisfies Translated<typeof en>;
