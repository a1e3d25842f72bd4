import type {Translated} from '../Translator';
import type en from '../en/imports';

export default {
  file: {
    tooLarge:
      'ファイルが上限の{{max, number}} MBを超えています。分割してください。',
    unpacksTooLarge:
      'ブックの展開後のサイズが{{max, number}} MBを超えています。CSVで保存してください。',
    strayCells:
      'ブックの使用範囲が広すぎます。表の外の行と列を削除してください。',
    tooLong: 'ファイルが{{max, number}}行を超えています。分割してください。',
    encoding:
      'ファイルの文字コードが{{encoding}}ではありません。「CSV UTF-8」かXLSXで保存するか、文字コードを指定してください。',
    unknownEncoding:
      '{{encoding}}という文字コードはありません。shift_jis、gbk、big5、euc-kr、utf-16 などを指定してください。',
    workbook:
      'ブックを読み込めません。パスワードなしのXLSXかCSVで保存してください。',
    quotes: '{{line}}行目の引用符がセルの終わりで閉じられていません。',
    missingColumns: '見出し行に必須の列がありません：{{names}}',
    doubleColumn: '{{column}} 列が2つあります。片方を削除してください。',
    otherKind: '列の構成が別の種類のファイルのものです。',
  },
  faults: {
    missing: '必須の項目ですが、セルが空です。',
    extraCells:
      'この行は見出しよりセルが多くなっています。カンマを含む文字列は引用符で囲んでください。',
    rewritten:
      '表計算ソフトが日付か数式に変換しています。列の書式を文字列にして入力し直してください。',
    errorValue:
      '数式がエラーになっています。修正するか、セルを空欄にしてください。',
    footer:
      'ゲーム名ではなく注記のようです。行を削除するか、ゲームのカラーを入力してください。',
    unknownDifficulty:
      'このゲームにはない難易度です。先にゲームに追加するか、次から選んでください：{{values}}',
    unknownGame:
      'この名前のゲームはありません。先にゲームを追加するか取り込んでください。',
    nameTaken: '同じ名前のゲームがすでにあります。',
    newVersion:
      'この店舗には同じゲームの別バージョンがあります。置き換えるか追加するかを選んでください。',
    severalMachines:
      '置き換え先の筐体が複数あります。書き出したファイルでバージョンを変更してください。',
    severalRecords:
      'この行に一致するデータが複数あります。IDの入った書き出しファイルを編集してください。',
    severalSongs:
      'この曲名の楽曲が複数あります。アーティストを入力してください。',
    idTwice:
      '{{line}}行目にも同じIDがあります。新しい行では空欄にしてください。',
    tooManyRows: '1つの店舗・楽曲につき{{max}}行までです。',
    stale:
      '書き出し後に編集されたデータです。書き出し直すか、上書きする場合は revision を空欄にしてください。',
    deleted:
      '書き出し後に削除されたデータです。行を削除するか、追加し直す場合は revision を空欄にしてください。',
  },
  assumed: {
    unknownColumns: '無視した不明な列：{{names}}',
    otherSheets: '無視したシート：{{names}}',
    bareGames: '名前しかない新しいゲーム：{{names}}',
    foreignIds: 'IDが不明なため名前で照合した行：{{count, number}}',
    repeated:
      '重複のため1件とみなした行：{{count, number}}（最初は{{line}}行目）',
    disagreed:
      '行ごとに値が異なり、最初の値を採用したデータ：{{count, number}}（最初は{{line}}行目）',
    colour: 'カラーがないため青にしたゲーム：{{count, number}}',
    count: '台数がないため1台とした筐体：{{count, number}}',
    queueMode: '並び方が不明な新しい筐体：{{count, number}}',
    upgraded: '既存の筐体を置き換える新バージョン：{{count, number}}',
    versionsAdded: '別の筐体として追加する新バージョン：{{count, number}}',
    converted: 'GCJ-02から変換した座標：{{count, number}}',
    holidayHours: '祝日を含むため補足にも残した営業時間：{{count, number}}',
    unreadHours:
      '読み取れず補足にのみ残した営業時間：{{count, number}}（最初は{{line}}行目）',
    byTitle:
      'アーティストがないため曲名で照合した楽曲：{{count, number}}（最初は{{line}}行目）',
    undated: '追加日のない新しい楽曲：{{count, number}}',
    bpmRange: '最低値と最高値として読んだBPMの範囲：{{count, number}}',
    unreadBpm: '読み取れず省いたBPM：{{count, number}}（最初は{{line}}行目）',
    levelsChanged: '既存の譜面のレベル変更：{{count, number}}',
    levelsAdded:
      '別の譜面として追加するレベル：{{count, number}}（最初は{{line}}行目）',
  },
  noFile: '取り込むファイルを選んでください。',
  busy: 'ほかの取り込みを実行中です。終わってからお試しください。',
  interrupted:
    '取り込みが中断されました。何も書き込まれていません。もう一度お試しください。',
} satisfies Translated<typeof en>;
