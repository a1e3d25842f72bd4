import type {Translated} from '../Translator';
import type en from '../en/reports';

export default {
  tooManyImages: '사진은 최대 {{max}}장까지 첨부할 수 있어요.',
  tooMuchAttached:
    '사진은 최대 {{max}}장, 장당 {{size}} MB까지 첨부할 수 있어요.',
  imageTooHeavy: '{{max}} MB를 넘는 사진이 있어요. 더 작은 사진을 골라 주세요.',
  imageTooDetailed:
    '{{max}}메가픽셀을 넘는 사진이 있어요. 더 작은 사진을 골라 주세요.',
  notAPicture:
    '{{number}}번 첨부 파일은 읽을 수 있는 JPEG, PNG, WebP 사진이 아니에요.',
  targetGone: '제보 대상이 없어요. 대상을 바꾸거나 지워 주세요.',
  tooManyThisHour_other:
    '한 시간 동안 제보를 많이 보냈어요. {{count}}분 후에 다시 시도해 주세요.',
  tooManyOpen:
    '접수 상태인 제보가 {{max}}건 있어요. 일부가 검토된 뒤에 보내 주세요.',
  notOpen: '관리자가 검토를 시작한 제보라 삭제할 수 없어요.',
  settled: '처리가 끝난 제보에는 답글을 달 수 없어요.',
  oneStep: '제보는 ‘접수’에서 ‘검토 중’을 거쳐 ‘수정 완료’나 ‘반려’가 돼요.',
  movedOn: '이 제보의 상태가 이미 바뀌었어요.',
} satisfies Translated<typeof en>;
