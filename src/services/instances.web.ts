import type { Instances } from './device';

export function createInstances(): Instances {
  const channel = new BroadcastChannel('standmark');
  return {
    exclusive: async (name, task) => await navigator.locks.request(name, task),
    announce: () => channel.postMessage(null),
    onAnnounce(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
