export default {
  file: {
    tooLarge:
      'The file is too large: the limit is {{max, number}} MB. Split it.',
    unpacksTooLarge:
      'The workbook is too large: it unpacks to over {{max, number}} MB. Save it as CSV.',
    strayCells:
      'The workbook spans too many cells. Delete the rows and columns outside its table.',
    tooLong: 'The file has over {{max, number}} rows. Split it.',
    encoding:
      'The file is not {{encoding}} text. Save it as “CSV UTF-8” or XLSX, or name its encoding.',
    unknownEncoding:
      'There is no encoding named {{encoding}}. Try shift_jis, gbk, big5, euc-kr or utf-16.',
    workbook:
      'The workbook cannot be read. Save it as XLSX without a password, or as CSV.',
    quotes:
      'A quotation mark on line {{line}} is not closed where its cell ends.',
    missingColumns: 'The header row lacks these required columns: {{names}}.',
    doubleColumn: 'The file has two columns named {{column}}. Remove one.',
    otherKind: 'The columns are those of another kind of file.',
  },
  faults: {
    missing: 'This is required, but the cell is empty.',
    extraCells:
      'This row has more cells than the header. Put text that holds a comma in quotation marks.',
    rewritten:
      'The spreadsheet took this for a date or a formula. Format the column as text and type it again.',
    errorValue: 'A formula failed here. Mend it, or empty the cell.',
    footer:
      'This looks like a note, not a game. Remove the row, or give the game a colour.',
    unknownDifficulty:
      'The game has no such difficulty. Add it to the game first, or use one of: {{values}}.',
    unknownGame: 'There is no game of this name. Add or import the game first.',
    nameTaken: 'Another game has this name.',
    newVersion:
      'This venue has another version of the game. Say whether new versions replace it or are added.',
    severalMachines:
      'This could replace several machines. Change the version in an export.',
    severalRecords:
      'Several records match this row. Edit an export, which has their ids.',
    severalSongs: 'Several songs have this title. Name the artist.',
    idTwice: 'Line {{line}} has this id too. Leave it empty in a new row.',
    tooManyRows: 'One venue or song can have at most {{max}} rows.',
    stale:
      'This record was edited after the export. Export it again, or empty the revision to overwrite it.',
    deleted:
      'This record was deleted after the export. Remove the row, or empty the revision to add it again.',
  },
  assumed: {
    unknownColumns: 'Unknown columns, ignored: {{names}}',
    otherSheets: 'Other sheets, ignored: {{names}}',
    bareGames: 'New games with only a name: {{names}}',
    foreignIds: 'Rows with an unknown id, matched by name: {{count, number}}',
    repeated:
      'Repeated rows, counted once: {{count, number}} (first on line {{line}})',
    disagreed:
      'Records whose rows disagree, where the first value stands: {{count, number}} (first on line {{line}})',
    colour: 'New games without a colour, made blue: {{count, number}}',
    count: 'New machines without a count, taken as 1: {{count, number}}',
    queueMode: 'New machines whose queue mode is unknown: {{count, number}}',
    upgraded: 'New versions that replace a machine: {{count, number}}',
    versionsAdded: 'New versions added beside a machine: {{count, number}}',
    converted: 'Points converted from GCJ-02: {{count, number}}',
    holidayHours:
      'Hours that name holidays, also kept as a note: {{count, number}}',
    unreadHours:
      'Hours not understood, kept only as a note: {{count, number}} (first on line {{line}})',
    byTitle:
      'Songs matched by title, as an artist was missing: {{count, number}} (first on line {{line}})',
    undated: 'New songs without a date: {{count, number}}',
    bpmRange: 'BPM ranges, read as lowest and highest: {{count, number}}',
    unreadBpm:
      'BPMs not understood, left out: {{count, number}} (first on line {{line}})',
    levelsChanged: 'New levels that change a chart: {{count, number}}',
    levelsAdded:
      'New levels added as another chart: {{count, number}} (first on line {{line}})',
  },
  noFile: 'Choose a file to import.',
  busy: 'Other imports are running. Try again when they are done.',
  interrupted:
    'The import was interrupted, and nothing was written. Try again.',
};
