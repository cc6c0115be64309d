import { createContext, use, useEffect, useState } from 'react';
import { startLifecycle } from '@/services/lifecycle';
import { loadRuntime } from '@/services/runtime';

export const RuntimeContext = createContext(null);

/** For other hooks only: components use the specific hook for what they need. */
export function useRuntime() {
  return use(RuntimeContext);
}

/** Returns the runtime for `services` once it is loaded, else null, and runs its lifecycle while mounted. */
export function useLoadedRuntime(services) {
  const [runtime, setRuntime] = useState(null);

  useEffect(() => {
    loadRuntime(services).then(setRuntime);
  }, [services]);
  useEffect(() => (runtime ? startLifecycle(runtime) : undefined), [runtime]);

  return runtime;
}
