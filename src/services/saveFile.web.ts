/** Safari reads the address only once the user has allowed the download. */
const KEEP_ADDRESS_MS = 60_000;

export async function saveFile(name: string, mediaType: string, bytes: ArrayBuffer) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  return name;
}
