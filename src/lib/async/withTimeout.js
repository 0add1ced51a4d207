export class TimeoutError extends Error {
  name = "TimeoutError";
}

/** Rejects with a TimeoutError after `timeoutMs`. The work behind `promise` is not cancelled. */
export default function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`no result after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
