import { getDocumentAsync } from 'expo-document-picker';

const JSON_TYPE = 'application/json';

// Any type can be picked: mail and chat apps often relabel a JSON file.
const pickAsset = async () => (await getDocumentAsync({ base64: false })).assets?.[0];

/** `save(name, text)` hands a file to the user. `pick()` gives `{ size, text() }`, or null if cancelled. */
export const createPhoneFiles = () => ({
  save: async (name, text) => {
    const { File, Paths } = await import('expo-file-system');
    const { shareAsync } = await import('expo-sharing');
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
  },

  pick: async () => {
    const { File } = await import('expo-file-system');
    const asset = await pickAsset();
    return asset ? new File(asset.uri) : null;
  },
});

const DOWNLOAD_GRACE_MS = 60_000;

export const createBrowserFiles = () => ({
  save: async (name, text) => {
    const href = URL.createObjectURL(new Blob([text], { type: JSON_TYPE }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  pick: async () => (await pickAsset())?.file ?? null,
});
