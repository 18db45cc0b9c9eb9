import { getDocumentAsync } from 'expo-document-picker';

/** Returns `{name, size, formPart}` of the file that the user picks, or null if they cancel. */
export async function pickDocument(mimeTypes) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;
  const { name, size, uri, mimeType } = assets[0];
  return { name, size, formPart: { uri, name, type: mimeType } };
}
