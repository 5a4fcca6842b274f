import { request } from 'node:http';

const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';

/** Sends the first `bytes` of a photo, and nothing more. `closed` resolves when the request ends. */
export function startStalledUpload(url, token, bytes = Buffer.alloc(1000)) {
  const upload = request(`${url}/photos`, {
    method: 'POST',
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=boundary',
    },
  });
  upload.on('error', () => {});
  upload.write(FILE_PART_HEADER);
  return {
    sent: new Promise((resolve) => upload.write(bytes, resolve)),
    closed: new Promise((resolve) => upload.once('close', resolve)),
    abort: () => upload.destroy(),
  };
}
