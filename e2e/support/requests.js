/** A list that gains each request of `page` once it is answered. */
export function recordAnsweredRequests(page) {
  const requests = [];
  page.on('response', (response) => {
    if (response.url().startsWith('http')) requests.push(response.request());
  });
  return requests;
}

/** The method and URL of each request that repeats an earlier one. */
export const listDuplicates = (requests) =>
  requests
    .map((request) => `${request.method()} ${request.url()}`)
    .filter((call, index, calls) => calls.indexOf(call) < index);
