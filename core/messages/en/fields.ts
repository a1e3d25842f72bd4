export default {
  required: 'Fill this in.',
  invalid: 'This value is not valid.',
  number: 'Enter a number.',
  wholeNumber: 'Enter a whole number.',
  date: 'Enter a date as year-month-day, such as 2026-08-07.',
  ambiguousDate:
    'This date is ambiguous: day and month could be either way round. Write it as year-month-day.',
  atLeast: 'Enter {{min}} or more.',
  atMost: 'Enter {{max}} or less.',
  tooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use at most {{max}} characters.',
  tooMany: 'Add at most {{max}}.',
  tooFew: 'Add at least {{min}}.',
  oneOf: 'Choose one of: {{values}}.',
  badCharacter: 'This holds a character that cannot be stored.',
};
