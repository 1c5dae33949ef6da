import { Platform } from 'react-native';

// Longer than a frame, so that cached data renders before any response, as it does on a phone.
const LATENCY_MS = 20;

/** Replaces the phone's XMLHttpRequest and WebSocket with ones that reach the stand-ins. */
export function connectNetwork({ api, socket }) {
  globalThis.WebSocket = jest.fn(socket.openSocket);

  globalThis.XMLHttpRequest = class {
    headers = {};
    onloadend = null;

    open(method, url) {
      Object.assign(this, { method, url: new URL(url).pathname });
    }

    setRequestHeader(name, value) {
      this.headers[name.toLowerCase()] = value;
    }

    async send(data) {
      const { method, url, headers, timeout } = this;
      await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
      const response = await api
        .httpAdapter({ method, url, headers, timeout, data })
        .catch(error => {
          if (!error.isAxiosError) throw error;
          return error.response;
        });
      // OkHttp's call timeout is not the exception that React Native reports as a timeout.
      if (!response) return Platform.OS === 'android' ? this.onerror() : this.ontimeout();
      Object.assign(this, { status: response.status, responseText: response.data });
      return this.onloadend();
    }
  };
}
