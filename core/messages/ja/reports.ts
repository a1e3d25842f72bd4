import type {Translated} from '../Translator';
import type en from '../en/reports';

export default {
  tooManyImages: '添付できる画像は{{max}}枚までです。',
  tooMuchAttached:
    '添付できる画像は{{max}}枚まで、1枚あたり{{size}} MBまでです。',
  imageTooHeavy:
    '{{max}} MBを超える画像があります。小さい画像を選んでください。',
  imageTooDetailed:
    '{{max}}メガピクセルを超える画像があります。小さい画像を選んでください。',
  notAPicture:
    '{{number}}番目の添付ファイルは、JPEG、PNG、WebPの画像として読み込めません。',
  targetGone: '報告の対象が存在しません。対象を変更するか外してください。',
  tooManyThisHour_other:
    '1時間に送れる報告の上限に達しました。{{count}}分後にお試しください。',
  tooManyOpen:
    '未対応の報告が{{max}}件あります。確認が進んでから送信してください。',
  notOpen: '管理者が対応を始めたため、この報告は削除できません。',
  settled: '対応が完了した報告には返信できません。',
  oneStep:
    '報告は「未対応」から「確認中」を経て、「修正済み」か「見送り」になります。',
  movedOn: 'この報告のステータスはすでに変更されています。',
} satisfies Translated<typeof en>;
