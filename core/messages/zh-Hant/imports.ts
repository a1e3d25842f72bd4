import type {Translated} from '../Translator';
import type en from '../en/imports';

export default {
  file: {
    tooLarge: '檔案超過 {{max, number}} MB 的上限，請分割檔案。',
    unpacksTooLarge: '活頁簿解壓縮後超過 {{max, number}} MB，請另存為 CSV。',
    strayCells: '活頁簿的使用範圍太大，請刪除表格以外的列和欄。',
    tooLong: '檔案超過 {{max, number}} 列，請分割檔案。',
    encoding:
      '檔案不是 {{encoding}} 編碼。請另存為「CSV UTF-8」或 XLSX，或指定它的編碼。',
    unknownEncoding:
      '沒有名為 {{encoding}} 的編碼。請試試 shift_jis、gbk、big5、euc-kr 或 utf-16。',
    workbook: '無法讀取活頁簿。請另存為沒有密碼的 XLSX 或 CSV。',
    quotes: '第 {{line}} 列的引號沒有在儲存格結尾關閉。',
    missingColumns: '標題列缺少這些必要欄位：{{names}}。',
    doubleColumn: '檔案有兩個名為 {{column}} 的欄，請移除一個。',
    otherKind: '這些欄位屬於另一種檔案。',
  },
  faults: {
    missing: '這是必填欄位，但儲存格是空的。',
    extraCells: '這一列的儲存格比標題列多。含逗號的文字請加上引號。',
    rewritten: '試算表把它當成了日期或公式。請將該欄設為文字格式後重新輸入。',
    errorValue: '這裡的公式有錯誤。請修正公式或清空儲存格。',
    footer: '這一列像是備註，而不是遊戲。請刪除該列，或填入遊戲的顏色。',
    unknownDifficulty:
      '這款遊戲沒有這個難度。請先在遊戲中新增，或從以下選擇：{{values}}',
    unknownGame: '沒有這個名稱的遊戲，請先新增或匯入遊戲。',
    nameTaken: '已有其他遊戲使用這個名稱。',
    newVersion: '這家店已有該遊戲的其他版本。請選擇新版本要取代還是新增。',
    severalMachines: '可能被取代的機台不只一個。請在匯出的檔案中修改版本。',
    severalRecords: '有多筆資料符合這一列。請編輯含有 ID 的匯出檔案。',
    severalSongs: '有多首歌曲使用這個曲名，請填入曲師。',
    idTwice: '第 {{line}} 列也有這個 ID。新的資料列請留空。',
    tooManyRows: '每家店或每首歌最多 {{max}} 列。',
    stale: '這筆資料在匯出後被編輯過。請重新匯出，或清空 revision 以覆寫。',
    deleted:
      '這筆資料在匯出後被刪除了。請移除這一列，或清空 revision 以重新新增。',
  },
  assumed: {
    unknownColumns: '已忽略不明的欄：{{names}}',
    otherSheets: '已忽略其他工作表：{{names}}',
    bareGames: '只有名稱的新遊戲：{{names}}',
    foreignIds: 'ID 不明、改以名稱比對的列：{{count, number}}',
    repeated: '重複而只算一次的列：{{count, number}}（最早在第 {{line}} 列）',
    disagreed:
      '各列不一致、採用第一個值的資料：{{count, number}}（最早在第 {{line}} 列）',
    colour: '沒有顏色而設為藍色的新遊戲：{{count, number}}',
    count: '沒有台數而視為 1 台的新機台：{{count, number}}',
    queueMode: '排隊方式不明的新機台：{{count, number}}',
    upgraded: '取代現有機台的新版本：{{count, number}}',
    versionsAdded: '另外新增為機台的新版本：{{count, number}}',
    converted: '從 GCJ-02 轉換的座標：{{count, number}}',
    holidayHours: '提到假日、同時保留為備註的營業時間：{{count, number}}',
    unreadHours:
      '無法解讀、只保留為備註的營業時間：{{count, number}}（最早在第 {{line}} 列）',
    byTitle:
      '缺少曲師、改以曲名比對的歌曲：{{count, number}}（最早在第 {{line}} 列）',
    undated: '沒有日期的新歌曲：{{count, number}}',
    bpmRange: '視為最低與最高值的 BPM 範圍：{{count, number}}',
    unreadBpm:
      '無法解讀而略過的 BPM：{{count, number}}（最早在第 {{line}} 列）',
    levelsChanged: '變更現有譜面的新等級：{{count, number}}',
    levelsAdded:
      '另外新增為譜面的新等級：{{count, number}}（最早在第 {{line}} 列）',
  },
  noFile: '請選擇要匯入的檔案。',
  busy: '有其他匯入正在進行，請等完成後再試。',
  interrupted: '匯入中斷，沒有寫入任何資料。請再試一次。',
} satisfies Translated<typeof en>;
