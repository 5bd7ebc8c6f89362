import { CloudError } from '../../domain/sync/CloudError';

const LOCAL_METHOD_NAMES = ['subscribeToUser', 'signOut'];

/**
 * Makes `cloud` follow a fake `network`: a request made offline never arrives, and one that is in
 * flight when the network drops takes effect but loses its response.
 */
export function bindToNetwork(cloud, network) {
  function assertOnline(methodName) {
    if (!network.isOnline()) throw new CloudError('unreachable', `${methodName} failed: offline`);
  }

  const bindMethod =
    (methodName) =>
    async (...args) => {
      assertOnline(methodName);
      const result = await cloud[methodName](...args);
      assertOnline(methodName);
      return result;
    };

  return Object.fromEntries(
    Object.keys(cloud).map((name) => [
      name,
      LOCAL_METHOD_NAMES.includes(name) ? cloud[name] : bindMethod(name),
    ]),
  );
}
