export default {
  unauthorized: 'Sign in to continue.',
  forbidden: 'Only maintainers can do this.',
  notFound: 'This no longer exists.',
  conflict: 'Someone changed this in the meantime.',
  tooLarge: 'This is too large to send.',
  invalid: 'Some fields need fixing.',
  unreadable: 'The request could not be read.',
  tooOften: 'Too many requests. Wait a moment and try again.',
  unavailable: 'The service is unavailable. Try again shortly.',
  internal: 'Something went wrong on our side. Try again.',
};
