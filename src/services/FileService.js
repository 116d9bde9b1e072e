import { getDocumentAsync } from 'expo-document-picker';

const JSON_TYPE = 'application/json';

// Any type can be picked: mail and chat apps often relabel a JSON file.
const pickAsset = async () => (await getDocumentAsync({ base64: false })).assets?.[0];

const shareFile = async (name, text) => {
  const { File, Paths } = await import('expo-file-system');
  const { shareAsync } = await import('expo-sharing');
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
};

// iOS refuses to read a photo or a PDF as text. If its bytes can be read, the fault is not the device's.
const textOf = (file) => file.text().catch(() => file.bytes().then(() => ''));

const pickFile = async () => {
  const { File } = await import('expo-file-system');
  const asset = await pickAsset();
  if (!asset) return null;
  const file = new File(asset.uri);
  return { size: file.size, text: () => textOf(file) };
};

/** `save(name, text)` hands a file to the user. `pick()` gives `{ size, text() }`, or null if cancelled. */
export const createPhoneFiles = () => {
  let isSheetOpen = false;

  // A system sheet is slow enough to invite a second tap, which the libraries would reject as a failure.
  const unlessOpen = async (openSheet) => {
    if (isSheetOpen) return null;
    isSheetOpen = true;
    try {
      return await openSheet();
    } finally {
      isSheetOpen = false;
    }
  };

  return {
    save: (name, text) => unlessOpen(() => shareFile(name, text)),
    pick: () => unlessOpen(pickFile),
  };
};

const DOWNLOAD_GRACE_MS = 60_000;

export const createBrowserFiles = () => ({
  save: async (name, text) => {
    const href = URL.createObjectURL(new Blob([text], { type: JSON_TYPE }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  pick: async () => (await pickAsset())?.file ?? null,
});
