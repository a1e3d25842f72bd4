import type {Translated} from '../Translator';
import type en from '../en/imports';

export default {
  file: {
    tooLarge: '파일이 최대 용량인 {{max, number}} MB를 넘어요. 나눠 주세요.',
    unpacksTooLarge:
      '통합 문서의 압축을 풀면 {{max, number}} MB를 넘어요. CSV로 저장해 주세요.',
    strayCells:
      '통합 문서의 사용 범위가 너무 넓어요. 표 밖의 행과 열을 삭제해 주세요.',
    tooLong: '파일이 {{max, number}}행을 넘어요. 나눠 주세요.',
    encoding:
      '파일이 {{encoding}} 텍스트가 아니에요. ‘CSV UTF-8’이나 XLSX로 저장하거나 인코딩을 지정해 주세요.',
    unknownEncoding:
      '{{encoding}} 인코딩은 없어요. shift_jis, gbk, big5, euc-kr, utf-16 등을 지정해 주세요.',
    workbook:
      '통합 문서를 읽을 수 없어요. 암호 없는 XLSX나 CSV로 저장해 주세요.',
    quotes: '{{line}}행의 따옴표가 셀 끝에서 닫히지 않았어요.',
    missingColumns: '머리글 행에 필수 열이 없어요: {{names}}',
    doubleColumn: '{{column}} 열이 두 개예요. 하나를 삭제해 주세요.',
    otherKind: '다른 종류의 파일에 쓰는 열이에요.',
  },
  faults: {
    missing: '필수 항목인데 셀이 비어 있어요.',
    extraCells:
      '이 행은 머리글보다 셀이 많아요. 쉼표가 든 텍스트는 따옴표로 묶어 주세요.',
    rewritten:
      '스프레드시트가 날짜나 수식으로 바꿨어요. 열 서식을 텍스트로 바꾸고 다시 입력해 주세요.',
    errorValue: '수식에 오류가 있어요. 고치거나 셀을 비워 주세요.',
    footer:
      '게임이 아니라 메모 같아요. 행을 지우거나 게임의 색상을 입력해 주세요.',
    unknownDifficulty:
      '이 게임에 없는 난이도예요. 게임에 먼저 추가하거나 다음 중에서 골라 주세요: {{values}}',
    unknownGame:
      '이 이름의 게임이 없어요. 게임을 먼저 추가하거나 가져와 주세요.',
    nameTaken: '같은 이름의 게임이 이미 있어요.',
    newVersion:
      '이 오락실에 같은 게임의 다른 버전이 있어요. 교체할지 추가할지 선택해 주세요.',
    severalMachines:
      '교체 대상 기체가 여러 개예요. 내보낸 파일에서 버전을 바꿔 주세요.',
    severalRecords:
      '이 행과 일치하는 항목이 여러 개예요. ID가 들어 있는 내보낸 파일을 편집해 주세요.',
    severalSongs: '이 제목의 곡이 여러 개예요. 아티스트를 입력해 주세요.',
    idTwice: '{{line}}행에도 같은 ID가 있어요. 새 행에서는 비워 두세요.',
    tooManyRows: '오락실이나 곡 하나에 최대 {{max}}행까지 쓸 수 있어요.',
    stale:
      '내보낸 뒤에 편집된 항목이에요. 다시 내보내거나, 덮어쓰려면 revision을 비워 주세요.',
    deleted:
      '내보낸 뒤에 삭제된 항목이에요. 행을 지우거나, 다시 추가하려면 revision을 비워 주세요.',
  },
  assumed: {
    unknownColumns: '알 수 없어 무시한 열: {{names}}',
    otherSheets: '무시한 다른 시트: {{names}}',
    bareGames: '이름만 있는 새 게임: {{names}}',
    foreignIds: 'ID를 몰라 이름으로 찾은 행: {{count, number}}',
    repeated: '중복이라 한 번만 센 행: {{count, number}}(처음은 {{line}}행)',
    disagreed:
      '행마다 값이 달라 첫 값을 쓴 항목: {{count, number}}(처음은 {{line}}행)',
    colour: '색상이 없어 파란색으로 정한 새 게임: {{count, number}}',
    count: '대수가 없어 1대로 본 새 기체: {{count, number}}',
    queueMode: '대기 방식을 모르는 새 기체: {{count, number}}',
    upgraded: '기존 기체를 교체하는 새 버전: {{count, number}}',
    versionsAdded: '별도 기체로 추가하는 새 버전: {{count, number}}',
    converted: 'GCJ-02에서 변환한 좌표: {{count, number}}',
    holidayHours:
      '공휴일이 있어 참고 사항에도 남긴 영업시간: {{count, number}}',
    unreadHours:
      '읽지 못해 참고 사항으로만 남긴 영업시간: {{count, number}}(처음은 {{line}}행)',
    byTitle:
      '아티스트가 없어 제목으로 찾은 곡: {{count, number}}(처음은 {{line}}행)',
    undated: '날짜가 없는 새 곡: {{count, number}}',
    bpmRange: '최저와 최고로 읽은 BPM 범위: {{count, number}}',
    unreadBpm: '읽지 못해 뺀 BPM: {{count, number}}(처음은 {{line}}행)',
    levelsChanged: '기존 채보를 바꾸는 새 레벨: {{count, number}}',
    levelsAdded:
      '별도 채보로 추가하는 새 레벨: {{count, number}}(처음은 {{line}}행)',
  },
  noFile: '가져올 파일을 선택해 주세요.',
  busy: '다른 가져오기가 진행 중이에요. 끝난 뒤 다시 시도해 주세요.',
  interrupted:
    '가져오기가 중단돼 아무것도 저장되지 않았어요. 다시 시도해 주세요.',
} satisfies Translated<typeof en>;
