// Follows NativeRequest and NativeResponse of expo/fetch.
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

const { SharedObject } = globalThis.expo;

class NativeResponse extends SharedObject {
  get status() {
    return this.received.statusCode;
  }

  get statusText() {
    return this.received.statusMessage;
  }

  get _rawHeaders() {
    return Object.entries(this.received.headers);
  }

  async text() {
    return String(this.bytes);
  }

  async startStreaming() {
    return new Uint8Array(this.bytes);
  }

  cancelStreaming() {}
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, init, body) {
    const { method, headers, redirect } = init;
    this.request = http.request(url, { method, headers: Object.fromEntries(headers) }).end(body);
    const [received] = await once(this.request, 'response');
    const bytes = await buffer(received);
    if (received.statusCode === 307 && redirect !== 'manual') {
      if (redirect === 'error') throw new Error('Redirect is not allowed');
      return this.start(String(new URL(received.headers.location, url)), init, body);
    }
    Object.assign(this.response, { received, bytes });
  }

  cancel() {
    this.request?.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
