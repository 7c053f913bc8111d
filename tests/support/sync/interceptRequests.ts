/**
 * Routes `methodName` of every later connection of `cloud` through the returned mock. The mock
 * receives a function that sends the real request, and calls it by default.
 */
export function interceptRequests(cloud, methodName) {
  const interceptor = jest.fn((sendRequest) => sendRequest());
  const { openConnection } = cloud;
  cloud.openConnection = (account) => {
    const connection = openConnection(account);
    return {
      ...connection,
      [methodName]: (...args) => interceptor(() => connection[methodName](...args)),
    };
  };
  return interceptor;
}
