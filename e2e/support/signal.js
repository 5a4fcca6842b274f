/**
 * A line to the API that can be cut while the app itself still loads, as an installed app does.
 * Give its `prepare` to openApp.
 */
export function createSignal({ apiUrl }) {
  const isApi = ({ host }) => host === new URL(apiUrl).host;
  const sockets = [];
  let isLost = false;
  return {
    async prepare(page) {
      await page.route(isApi, (route) => (isLost ? route.abort() : route.fallback()));
      await page.routeWebSocket(isApi, (socket) => {
        if (isLost) return socket.close();
        sockets.push(socket);
        return socket.connectToServer();
      });
    },
    lose() {
      isLost = true;
      return Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    regain() {
      isLost = false;
    },
  };
}

/** Everything that the app has saved, as one text. */
export const savedOn = (page) => page.evaluate(() => Object.values(localStorage).join());
