import { useEffect, useState } from "react";

import useActions from "./useActions";
import useIsOffline from "./useIsOffline";
import useUploadState from "./useUploadState";

const OFFLINE_ERROR = { reason: "notDownloaded" };

/**
 * Returns `{ uri, isLoading, isRemote, isCancelled, error, retryLoading }`. A file that is not
 * on this phone is downloaded once its upload is done, unless `isEnabled` is
 * false. With `isStreamed`, `uri` is a signed URL instead.
 */
export default function useAttachmentUri(
  attachment,
  { isEnabled = true, isStreamed = false } = {},
) {
  const { createDownloadUrl, findLocalUri, loadFile } =
    useActions("attachments");
  const { phase } = useUploadState(attachment);
  const isOffline = useIsOffline();
  const [result, setResult] = useState(null);
  const { id, fileName } = attachment;

  // Read on every render: the end of an upload moves the file, and Clear cache deletes it.
  const localUri = findLocalUri(attachment);
  const { streamUrl, error } = result?.id === id ? result : {};
  const uri = localUri ?? streamUrl ?? null;
  const isCancelled = !uri && phase === "cancelled";
  const isRemote = !uri && phase === "remote";
  const isNeeded = isEnabled && !uri && !isRemote && !isCancelled;
  const shouldLoad = isNeeded && phase === "done" && !isOffline && !error;

  useEffect(() => {
    if (!shouldLoad) return undefined;
    let isCurrent = true;
    const request = isStreamed
      ? createDownloadUrl({ id })
      : loadFile({ id, fileName });
    request.then(
      (loadedUri) =>
        isCurrent &&
        setResult({ id, streamUrl: isStreamed ? loadedUri : null }),
      (loadError) => isCurrent && setResult({ id, error: loadError }),
    );
    return () => {
      isCurrent = false;
    };
  }, [createDownloadUrl, fileName, id, isStreamed, loadFile, shouldLoad]);

  return {
    uri,
    isRemote,
    isCancelled,
    isLoading: isNeeded && !isOffline && !error,
    error: isNeeded ? (isOffline ? OFFLINE_ERROR : (error ?? null)) : null,
    retryLoading: () => setResult(null),
  };
}
