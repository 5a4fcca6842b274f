// Each of these spies on the test gateway. Restore the mocks after each test.

/** `handler(execute, request)` answers the gateway's next call of `method`. */
export function interceptNextCall(api, method, handler) {
  const original = api.gateway[method];
  jest
    .spyOn(api.gateway, method)
    .mockImplementationOnce((request) => handler(() => original(request), request));
}

/** The next call of `method` throws `when` ('before' or 'after') the gateway has acted. */
export const dropNextCall = (api, method, when) =>
  interceptNextCall(api, method, async (execute) => {
    if (when === 'after') await execute();
    throw new Error('The connection was lost');
  });

/** Every call of `method` throws, until the returned spy is restored. */
export const failEveryCall = (api, method) =>
  jest.spyOn(api.gateway, method).mockRejectedValue(new Error('The gateway is down'));
