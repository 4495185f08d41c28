export const en = {
  title: 'Connect bank',
  step: 'Step 2 of 3',
  intro: {
    fetch: 'Choose your bank. We fetch your mortgage from those that can be connected.',
    type: 'Choose your bank, and enter your loans yourself. You get the same score.',
  },
  search: 'Search for your bank',
  noMatch: 'No bank matches “{{search}}”. You can enter the loan yourself.',
  method: { id_sign: 'ID sign', login: 'Login' },
  manual: 'Enter manually',
  skip: 'Skip for now',
  demo: {
    hint: 'Gives sample loans',
    changeRate: 'Change a rate at the demo bank',
  },
  available: { title: 'Can be connected', message: 'You sign at the bank. We never see your login details.' },
  unavailable: {
    title: 'Cannot be connected yet',
    message: 'Choose yours to enter the loans yourself. The tag only shows how the bank signs you in.',
  },
  signing: {
    title: 'Sign',
    id_sign: {
      title: 'Sign with Mobile BankID',
      message: 'Approve in BankID that we may read your loans at {{bank}}, then come back here.',
      open: 'Open BankID',
    },
    computer: {
      title: 'Sign with BankID',
      message:
        'Approve in the BankID program on this computer that we may read your loans at {{bank}}. With only Mobile BankID, connect from your phone instead.',
      open: 'Open BankID',
    },
    login: {
      title: 'Log in at {{bank}}',
      message: 'Approve on the bank’s own page that we may read your loans, then come back here.',
      open: 'Open the bank’s page',
    },
    demo: {
      title: 'Sign at the demo bank',
      message: 'Its page stands in for BankID. Sign there, then come back here.',
      open: 'Open the demo bank',
    },
    waiting: 'Waiting for your signature. You have three minutes.',
    cannotOpen: 'It could not be opened. Check that the app is installed on this device.',
    failed: 'The signing did not go through',
    timedOut: 'Time ran out',
    unknown: 'We cannot tell how the signing at {{bank}} went until you are online again.',
    complete: '{{bank}} is connected',
    otherBank: 'Choose another bank',
    inProgress: 'Waiting for your signature at {{bank}}.',
    unfinished: 'The signing at {{bank}} did not go through.',
    resume: 'Continue',
  },
  duplicate: {
    title: 'Check your loans',
    question: 'Is this one of the loans we fetched?',
    why: 'You entered this loan yourself. Until you answer, it may be counted twice.',
    figures: '{{balance}} at {{rate}}',
    same: 'Yes, it is {{number}}',
    separate: 'No, it is a separate loan',
    whySample:
      'You entered this loan yourself. With a yes, a sample loan stands in for it. With a no, both count.',
    merge: {
      title: 'Make them one loan?',
      message:
        '{{typed}}\n{{fetched}}\n\nThe bank’s figures replace yours. The rate history, name and discount stay. This cannot be undone.',
      yes: 'Make them one',
    },
    standIn: {
      title: 'Let the sample stand in?',
      message:
        '{{typed}}\n\nThis loan is set aside, and comes back as it was when you remove the sample loans.',
      yes: 'Set it aside',
    },
    notice: 'A loan that you entered yourself may be counted twice until you answer.',
    answer: 'Answer',
  },
  samples: {
    text: 'These figures include sample loans from the demo bank.',
    mixed: 'Sample loans from the demo bank are counted with your own, so the score is not yours.',
    mix: {
      title: 'Count sample loans with your own?',
      message:
        'The demo bank’s loans are made up. They count in your score until you remove them on Overview. They change none of your own loans.',
      yes: 'Connect anyway',
    },
    remove: 'Remove sample loans',
    confirm: 'Remove the sample loans?',
    yes: 'Yes, remove',
    message: 'The demo bank is disconnected and its loans are deleted. Your own loans stay.',
  },
  refreshed: 'Updated',
  banks: {
    title: 'Connected banks',
    none: 'No bank is connected.',
    add: 'Connect a bank',
    synced: 'Last fetched {{moment}}',
    status: {
      active: 'Connected',
      expired: 'Expired',
    },
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    confirm: 'Disconnect {{bank}}?',
    yes: 'Yes, disconnect',
    message: 'We stop fetching from the bank. Your loans stay, and you keep them up to date yourself.',
  },
};
