/**
 * Routes `methodName` of every later connection of `cloud` through the returned mock. The mock
 * receives a function that sends the real request, which it calls by default, then the arguments.
 */
export function interceptRequests(cloud, methodName) {
  const interceptor = jest.fn((sendRequest) => sendRequest());
  const { openConnection } = cloud;
  cloud.openConnection = (account) => {
    const connection = openConnection(account);
    return {
      ...connection,
      [methodName]: (...args) => interceptor(() => connection[methodName](...args), ...args),
    };
  };
  return interceptor;
}
