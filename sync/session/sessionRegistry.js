import { createTaskQueue } from "../../utils/createTaskQueue";
import { deleteUserData, openSession } from "./openSession";

const registriesByServices = new WeakMap();

function createSessionRegistry(services) {
  const { enqueueTask } = createTaskQueue();
  const entriesByUserId = new Map();

  function closeSession(session) {
    entriesByUserId.delete(session.user.id);
    return session.close();
  }

  return {
    /** Get the user's open session, or open it. */
    acquireSession: (user) =>
      enqueueTask(async () => {
        if (!entriesByUserId.has(user.id)) {
          const session = await openSession(services, user);
          entriesByUserId.set(user.id, { session, referenceCount: 0 });
        }
        const entry = entriesByUserId.get(user.id);
        entry.referenceCount += 1;
        return entry.session;
      }),

    /** Close the session unless another caller still uses it. */
    releaseSession: (session) =>
      enqueueTask(async () => {
        const entry = entriesByUserId.get(session.user.id);
        if (entry?.session === session) {
          entry.referenceCount -= 1;
          if (entry.referenceCount === 0) {
            await closeSession(session);
          }
        }
      }),

    /** Close the session for all callers, and delete its data unless that holds work to keep. */
    destroySession: (session, { shouldKeepUnsyncedWork }) =>
      enqueueTask(async () => {
        const hasUnsyncedWork = await closeSession(session);
        if (!(hasUnsyncedWork && shouldKeepUnsyncedWork)) {
          await deleteUserData(services, session.user.id);
        }
        // The image cache is keyed by URL alone, so it would serve this user's photos to the next.
        await services.images.clearCache();
      }),
  };
}

/**
 * Get the registry through which the screens and the background task share one session, so that
 * two upload queues never work on the same files.
 */
export function getSessionRegistry(services) {
  if (!registriesByServices.has(services)) {
    registriesByServices.set(services, createSessionRegistry(services));
  }
  return registriesByServices.get(services);
}
