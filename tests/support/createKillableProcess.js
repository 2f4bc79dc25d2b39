const ASYNC_METHOD_NAMES = {
  files: ["moveIn", "getSize", "list", "remove", "getFreeBytes", "calculateSha256", "upload"],
  images: ["resizeImage"],
  camera: ["takePicture"],
};
const STATEMENT_METHOD_NAMES = ["execAsync", "runAsync", "getAllAsync", "getFirstAsync"];

/**
 * Wrap `services` as one run of the app. `shouldDie(stepName)` is asked before and after each file
 * operation and SQL statement. Once it returns true, none of that run's calls settles.
 */
export function createKillableProcess(services, shouldDie) {
  let isAlive = true;

  async function checkLiveness(stepName) {
    if (isAlive && shouldDie(stepName)) isAlive = false;
    if (!isAlive) await new Promise(() => {});
  }

  function wrapMethods(service, methodNames, getStepName) {
    const entries = methodNames.map((methodName) => [
      methodName,
      async (...args) => {
        const stepName = getStepName(methodName, args);
        await checkLiveness(`before ${stepName}`);
        try {
          return await service[methodName](...args);
        } finally {
          await checkLiveness(`after ${stepName}`);
        }
      },
    ]);
    return { ...service, ...Object.fromEntries(entries) };
  }

  const getStatementName = (_methodName, [sql]) => sql.trim().split(/\s+/, 3).join(" ");
  const wrappedServices = Object.entries(ASYNC_METHOD_NAMES).map(([serviceName, methodNames]) => [
    serviceName,
    wrapMethods(services[serviceName], methodNames, (methodName) => methodName),
  ]);

  return {
    getIsAlive: () => isAlive,
    services: {
      ...services,
      ...Object.fromEntries(wrappedServices),
      database: {
        open: async (name) =>
          wrapMethods(await services.database.open(name), STATEMENT_METHOD_NAMES, getStatementName),
      },
    },
  };
}
