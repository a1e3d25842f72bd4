export default {
  tooManyImages: 'Attach at most {{max}} pictures.',
  tooMuchAttached: 'Attach at most {{max}} pictures, none over {{size}} MB.',
  imageTooHeavy: 'A picture is over {{max}} MB. Choose a smaller one.',
  imageTooDetailed:
    'A picture is over {{max}} megapixels. Choose a smaller one.',
  notAPicture:
    'Attachment {{number}} is not a readable JPEG, PNG or WebP picture.',
  targetGone: 'The linked record does not exist. Change or remove the link.',
  tooManyThisHour_one:
    'You have sent many reports this hour. Try again in a minute.',
  tooManyThisHour_other:
    'You have sent many reports this hour. Try again in {{count}} minutes.',
  tooManyOpen:
    'You have {{max}} open reports. Send this one when some have been reviewed.',
  notOpen: 'A maintainer has taken up this report, so it cannot be deleted.',
  settled: 'This report is settled and takes no more replies.',
  oneStep:
    'A report goes from open to in review, and then to fixed or rejected.',
  movedOn: 'The status of this report has already changed.',
};
