export async function photoFormPart(uri) {
  const bytes = await (await fetch(uri)).blob();
  return new File([bytes], 'photo.jpg', { type: 'image/jpeg' });
}
