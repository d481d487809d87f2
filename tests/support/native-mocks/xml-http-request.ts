let sendRequest: typeof fetch;

class MockXMLHttpRequest {
  status: number;
  responseText: string;
  onload: () => void;
  onerror: () => void;
  private request: Request;
  private response: Response;

  open(method: string, url: string) {
    this.request = new Request(url, { method });
  }

  setRequestHeader(name: string, value: string) {
    this.request.headers.set(name, value);
  }

  getResponseHeader(name: string) {
    return this.response.headers.get(name);
  }

  async send(body: string) {
    try {
      this.response = await sendRequest(new Request(this.request, { body }));
      this.status = this.response.status;
      this.responseText = await this.response.text();
      this.onload();
    } catch {
      this.onerror();
    }
  }
}

Object.assign(globalThis, { XMLHttpRequest: MockXMLHttpRequest });

// By now `fetch` has the test file's interceptors, and no background task has disabled it.
beforeAll(() => {
  sendRequest = globalThis.fetch;
});
