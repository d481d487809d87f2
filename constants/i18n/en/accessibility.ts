export const accessibility = {
  title: 'Accessibility statement',
  sections: {
    goal: {
      title: 'Our aim',
      text: 'Everyone should be able to use Liwan, in Arabic or English. We build it to meet level AA of the Web Content Accessibility Guidelines 2.2.',
    },
    screenReaders: {
      title: 'Screen readers',
      text: 'Buttons and fields have spoken labels. Errors and results are announced, and charts have a text summary.',
    },
    display: {
      title: 'Text and colour',
      text: "Text follows your phone's size up to 200%, and you can enlarge it further in Profile. The tab bar's labels keep their size. The light and dark themes both keep strong contrast. A status is always a word, never a colour alone.",
    },
    interaction: {
      title: 'Touch and motion',
      text: "Controls are large enough for a thumb, and whatever a swipe does also has a button. Sheets and loading animations follow your phone's setting for reduced motion.",
    },
    limitations: {
      title: 'Known limitations',
      text: 'Maps are hard to use with a screen reader, so places are also listed as text. Liwan has not been tested with a screen reader on a phone, and has not had an independent accessibility audit. If a service is hard to use, tell its agency in Feedback and complaints.',
    },
  },
} as const;
