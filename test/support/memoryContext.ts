import { openBindings } from '@/store/bindings';
import { announceLinkTrouble } from '@/store/linkNotices';
import { createNotices } from '@/store/notices';
import { createRuns } from '@/store/runs';
import { Vault } from '@/store/vault';
import { connectedLink } from './memoryLink';
import { asStored, memoryServices } from './memoryServices';

function failWith(problem) {
  throw new Error(problem);
}

/**
 * What one store is opened with, on a phone in memory that is connected to a board in memory. `stored` is
 * the data of each topic, and `traits` are set on the transport.
 */
export async function memoryContext({ stored = {}, onStorageProblem = failWith, ...traits } = {}) {
  const phone = memoryServices(asStored(stored));
  const { link, transport } = await connectedLink(traits);
  const vault = new Vault(phone.services.storage, onStorageProblem);
  const notices = createNotices();
  const bindings = await openBindings(vault);
  const context = { ...phone, vault, link, transport, notices, bindings, runs: createRuns(link, notices) };
  announceLinkTrouble(context);
  return context;
}
