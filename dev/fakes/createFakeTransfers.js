/** Uploads and downloads Blobs with fetch, subject to the fake connectivity and injected faults. */
export default function createFakeTransfers({ appProcess, connectivity }) {
  const uploads = [];
  let remainingFailureCount = 0;
  let uploadGate = Promise.resolve();

  function assertConnected() {
    if (!connectivity.isConnected()) {
      throw new Error("The Internet connection appears to be offline");
    }
  }

  function waitForGate(signal) {
    return new Promise((resolve) => {
      signal?.addEventListener("abort", resolve);
      uploadGate.then(resolve);
    });
  }

  return {
    async uploadBlob(blob, { url, headers, onProgress, signal }) {
      assertConnected();
      uploads.push({ url, sizeBytes: blob.size });
      onProgress?.(0.5);
      await waitForGate(signal);
      await appProcess.haltIfKilled();
      assertConnected();
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error("The network connection was lost");
      }
      const response = await fetch(url, {
        method: "PUT",
        headers,
        body: blob,
        signal,
      });
      await response.arrayBuffer();
      await appProcess.haltIfKilled();
      onProgress?.(1);
      return { status: response.status };
    },

    async downloadBlob(url) {
      assertConnected();
      const response = await fetch(url);
      if (!response.ok) {
        throw new Error(`Unable to download ${url}: status ${response.status}`);
      }
      return response.blob();
    },

    getUploads: () => [...uploads],
    failNextUploads(failureCount) {
      remainingFailureCount = failureCount;
    },
    /** Holds uploads at 50% until the returned function is called. */
    pauseUploads() {
      let resumeUploads;
      uploadGate = new Promise((resolve) => {
        resumeUploads = resolve;
      });
      return resumeUploads;
    },
  };
}
