import type {Translated} from '../Translator';
import type en from '../en/imports';

export default {
  file: {
    tooLarge: '文件超过 {{max, number}} MB 的上限，请拆分。',
    unpacksTooLarge: '工作簿解压后超过 {{max, number}} MB，请另存为 CSV。',
    strayCells: '工作簿的使用范围太大，请删除表格以外的行和列。',
    tooLong: '文件超过 {{max, number}} 行，请拆分。',
    encoding:
      '文件不是 {{encoding}} 编码。请另存为“CSV UTF-8”或 XLSX，或指定其编码。',
    unknownEncoding:
      '没有名为 {{encoding}} 的编码。请试试 shift_jis、gbk、big5、euc-kr 或 utf-16。',
    workbook: '无法读取工作簿。请另存为不带密码的 XLSX 或 CSV。',
    quotes: '第 {{line}} 行的引号没有在单元格末尾闭合。',
    missingColumns: '表头缺少这些必填列：{{names}}。',
    doubleColumn: '文件有两个名为 {{column}} 的列，请删除一个。',
    otherKind: '这些列属于另一种文件。',
  },
  faults: {
    missing: '这是必填项，但单元格为空。',
    extraCells: '该行的单元格比表头多。含逗号的文本请加上引号。',
    rewritten: '表格软件把它当成了日期或公式。请将该列设为文本格式后重新输入。',
    errorValue: '这里的公式出错了。请修正公式或清空单元格。',
    footer: '这一行像是备注，而不是游戏。请删除该行，或填写游戏的颜色。',
    unknownDifficulty:
      '该游戏没有这个难度。请先在游戏中添加，或从以下选择：{{values}}',
    unknownGame: '没有该名称的游戏，请先添加或导入游戏。',
    nameTaken: '已有其他游戏使用该名称。',
    newVersion: '该机厅已有此游戏的其他版本。请选择新版本是替换还是新增。',
    severalMachines: '可能被替换的机台不止一个。请在导出的文件中修改版本。',
    severalRecords: '有多条记录与该行匹配。请编辑带有 ID 的导出文件。',
    severalSongs: '有多首曲目使用该曲名，请填写曲师。',
    idTwice: '第 {{line}} 行也有这个 ID。新增的行请留空。',
    tooManyRows: '每家机厅或每首曲目最多 {{max}} 行。',
    stale: '该记录在导出后被编辑过。请重新导出，或清空 revision 以覆盖。',
    deleted: '该记录在导出后被删除了。请删除该行，或清空 revision 以重新添加。',
  },
  assumed: {
    unknownColumns: '已忽略未知的列：{{names}}',
    otherSheets: '已忽略其他工作表：{{names}}',
    bareGames: '只有名称的新游戏：{{names}}',
    foreignIds: 'ID 未知、改按名称匹配的行：{{count, number}}',
    repeated: '重复而只计一次的行：{{count, number}}（首次在第 {{line}} 行）',
    disagreed:
      '各行不一致、采用第一个值的记录：{{count, number}}（首次在第 {{line}} 行）',
    colour: '没有颜色而设为蓝色的新游戏：{{count, number}}',
    count: '没有台数而按 1 台计的新机台：{{count, number}}',
    queueMode: '排队方式未知的新机台：{{count, number}}',
    upgraded: '替换现有机台的新版本：{{count, number}}',
    versionsAdded: '另行添加为机台的新版本：{{count, number}}',
    converted: '从 GCJ-02 转换的坐标：{{count, number}}',
    holidayHours: '提到节假日、同时保留为备注的营业时间：{{count, number}}',
    unreadHours:
      '无法识别、仅保留为备注的营业时间：{{count, number}}（首次在第 {{line}} 行）',
    byTitle:
      '缺少曲师、改按曲名匹配的曲目：{{count, number}}（首次在第 {{line}} 行）',
    undated: '没有日期的新曲目：{{count, number}}',
    bpmRange: '按最低和最高值读取的 BPM 范围：{{count, number}}',
    unreadBpm:
      '无法识别而略去的 BPM：{{count, number}}（首次在第 {{line}} 行）',
    levelsChanged: '修改现有谱面的新等级：{{count, number}}',
    levelsAdded:
      '另行添加为谱面的新等级：{{count, number}}（首次在第 {{line}} 行）',
  },
  noFile: '请选择要导入的文件。',
  busy: '有其他导入正在进行，请等完成后重试。',
  interrupted: '导入已中断，没有写入任何数据。请重试。',
} satisfies Translated<typeof en>;
