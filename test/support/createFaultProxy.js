import startFaultProxy from "../../dev/startFaultProxy.mjs";

const proxies = [];

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.stop()));

/** Resolves to a fault proxy that ends with the test. Pass its `ports` to createPhone. */
export default async function createFaultProxy() {
  const proxy = await startFaultProxy();
  proxies.push(proxy);
  return proxy;
}
