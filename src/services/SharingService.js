import { Share } from 'react-native';

/** `share(text)` hands text to the candidate, to send where they like. `isClipboard` tells how. */
export const createPhoneSharing = () => ({
  isClipboard: false,
  share: (message) => Share.share({ message }),
});

export const createBrowserSharing = () => ({
  isClipboard: true,
  share: (text) => navigator.clipboard.writeText(text),
});
