export default {
  screenshot: {
    saved: 'Screenshot saved to your photos',
    denied: 'Allow photo access in Settings to save screenshots',
    failed: 'Could not save the screenshot. Check your storage space.',
  },
  notErased: 'Could not erase your sign-ins. Restart the app to try again.',
  wholeRange: 'Enter a whole number from {{min, number}} to {{max, number}}.',
  decimalRange: 'Enter {{min}} to {{max}}, in steps of {{step}}.',
  lampNeedsScore: '{{lamp}} needs a score of {{score, number}}.',
  lampNeedsPercent: '{{lamp}} needs {{score, number}}% or more.',
  queue: {
    turn: 'It’s your turn!',
    over: 'Your credit’s time is up.',
    moved_one: 'A credit has ended. {{count, number}} player ahead.',
    moved_other: 'A credit has ended. {{count, number}} players ahead.',
  },
};
