// PRIVACY.md and TERMS.md hold the same text for the store listings; a test keeps them equal.
const PRIVACY_SECTIONS = [
  {
    heading: 'On your phone',
    paragraphs: [
      'Your workouts, exercises, routines, settings and the text of what you said are stored on your phone. Your phone’s own backup may include them. Without an account, Repcall sends none of this to us.',
      'Repcall has no analytics, no tracking and no ad network. The only ad is our own banner for Premium.',
    ],
  },
  {
    heading: 'Your voice',
    paragraphs: [
      'The microphone is on only after you tap the mic or turn on hands-free. Repcall never stores audio.',
      'Your phone’s speech recognition turns your voice into text. Repcall asks it to work on the device. Where it can’t, your phone sends the audio to its speech provider, usually Apple or Google, under that provider’s privacy policy.',
      'The text is kept in your voice log, where you can delete it. Hands-free keeps nothing that it didn’t understand.',
    ],
  },
  {
    heading: 'Import and export',
    paragraphs: [
      'A file that you import is read on your phone and never uploaded. Its workouts are then stored and synced like any others. The file’s name and your exercise matches stay on your phone.',
      'An export goes only where you send it. A copy stays in the app’s cache until your next export or the next time the app starts.',
    ],
  },
  {
    heading: 'Your account and sync',
    paragraphs: [
      'An account is optional. If you create one, Google’s Firebase stores your email address for us and handles your sign-in. Sign-in codes go out through our email provider.',
      'To limit abuse, our server keeps a scrambled form of the email and IP address that asked for a code, which expires within a day. Firebase’s own request logs include your IP address and device type.',
      'While you’re signed in with Premium, your workouts, sets, notes, exercises, routines and voice log text are copied to Firebase so that your other devices can get them. They’re encrypted in transit and at rest, but not end to end. No other user can read them. Something you delete stays there, marked as deleted, until you delete your account; a deleted voice log loses its text.',
    ],
  },
  {
    heading: 'Purchases',
    paragraphs: [
      'Apple or Google takes the payment. We never see your card or billing address.',
      'If you’re signed in, Repcall sends the store’s proof of purchase to our server, which checks it with the store and keeps that proof, your plan and its expiry with your account.',
    ],
  },
  {
    heading: 'Deleting your data',
    paragraphs: [
      'Delete account, in Settings, removes your account and its synced data from our server, and can wipe your phone’s copy too. It doesn’t cancel a subscription; do that in the store.',
      'For questions, or to have your account deleted without the app, write to the support address on Repcall’s store page.',
    ],
  },
];

const TERMS_SECTIONS = [
  {
    heading: 'Using Repcall',
    paragraphs: [
      'Repcall is a training log for your personal use. What you log is yours.',
      'It doesn’t give medical or coaching advice. Speech recognition can mishear, and records and one-rep maxes are estimates, so check the numbers and lift within your limits.',
    ],
  },
  {
    heading: 'Premium',
    paragraphs: [
      'Logging is free. Premium is an optional weekly, monthly or yearly subscription that adds unlimited history, charts, sync, routines and export, and removes the banner.',
      'Your App Store or Google Play account is charged the price shown when you confirm. The subscription renews automatically for the same period unless you cancel at least 24 hours before that period ends.',
    ],
  },
  {
    heading: 'Canceling and refunds',
    paragraphs: [
      'Cancel in your store account’s subscription settings. Premium then lasts to the end of the period you paid for. Deleting the app or your Repcall account doesn’t cancel it. Refunds follow the store’s policy.',
      'When Premium ends, nothing is deleted. Workouts older than 14 days are hidden, and the other Premium features pause until you subscribe again.',
    ],
  },
  {
    heading: 'Availability',
    paragraphs: [
      'As far as the law allows, Repcall is provided as is, and sync may be interrupted. These terms don’t limit your rights as a consumer.',
      'If you got Repcall from the App Store, Apple’s Licensed Application End User License Agreement also applies.',
    ],
  },
];

/** With a `url`, the app opens that page in place of the bundled `sections`. */
export const LEGAL_DOCUMENTS = {
  privacy: {
    title: 'Privacy Policy',
    url: process.env.EXPO_PUBLIC_PRIVACY_URL,
    sections: PRIVACY_SECTIONS,
  },
  terms: {
    title: 'Terms of Use',
    url: process.env.EXPO_PUBLIC_TERMS_URL,
    sections: TERMS_SECTIONS,
  },
};
