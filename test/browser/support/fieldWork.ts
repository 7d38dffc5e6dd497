import { button, expect, textbox } from './fixtures';

/** Inside the first block of `setUpJob`. */
export const inTheBlock = { latitude: 62.2406, longitude: 25.7415, accuracy: 4 };
export const withGps = { permissions: ['geolocation'], geolocation: inTheBlock };

/** Types into each box, given by its label. */
export async function fillIn(page, texts) {
  for (const [name, text] of Object.entries(texts)) await textbox(page, name).fill(text);
}

/** `source` is the button: "Photo" or "Gallery". */
export async function addPhotos(page, source, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
}

/** Polls all the records of one kind that the server gives this person. */
export const onServer = (member, entity) =>
  expect.poll(async () => (await member.records()).all(entity));
