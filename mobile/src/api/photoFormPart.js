export const photoFormPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
