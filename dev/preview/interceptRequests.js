/** Makes each request fail as a network error while `isBlocked(url)` is true. */
export function interceptRequests(isBlocked) {
  const browserFetch = window.fetch;

  window.fetch = (resource, options) =>
    isBlocked(String(resource.url ?? resource))
      ? Promise.reject(new TypeError('Failed to fetch'))
      : browserFetch(resource, options);

  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    open(method, url, ...options) {
      this.requestUrl = String(url);
      super.open(method, url, ...options);
    }

    send(body) {
      if (isBlocked(this.requestUrl)) {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      } else {
        super.send(body);
      }
    }
  };
}
