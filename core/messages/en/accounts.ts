export default {
  badAddress: 'Enter an e-mail address, such as name@example.com.',
  badCode: 'Enter the {{length}} digits from the e-mail.',
  wrongCode: 'That code is not right. Use the one in the newest message.',
  lapsedCode:
    'That code has expired or was tried too often. Ask for a new one.',
  tooManyCodes_one: 'Too many codes were asked for. Try again in a minute.',
  tooManyCodes_other:
    'Too many codes were asked for. Try again in {{count}} minutes.',
  mailDown:
    'The e-mail could not be sent. Check the address, or try again shortly.',
  mailSubject: '{{code}} is your Beatroam code',
  mailText:
    'Your Beatroam sign-in code is {{code}}\n\nIt works once, within {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
};
