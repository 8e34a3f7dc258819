export const aboutStrings = {
  title: 'About and privacy',
  formatVersion: version => `Print cost calculator · version ${version}`,
  origin: 'A quoin (said “coin”) is the wedge that locks type into a press.',
  sections: [
    {
      icon: 'lock-outline',
      title: 'Your data stays here',
      text: 'Jobs, prices and designs are stored only on this device. Quoin has no account, collects nothing and makes no network calls.',
    },
    {
      icon: 'image-outline',
      title: 'Photos',
      text: 'Quoin opens only the design you choose. An image leaves the app only when you share a quote or a report.',
    },
    {
      icon: 'backup-restore',
      title: 'Backups',
      text: 'On iPhone and iPad, your own device backup includes Quoin’s data. On Android it is left out of cloud backups. Deleting the app deletes its data.',
    },
    {
      icon: 'format-font',
      title: 'Credits',
      text: 'Text is set in Arimo, under the SIL Open Font License 1.1. Icons are Material Design Icons, under the Apache License 2.0.',
    },
  ],
};
