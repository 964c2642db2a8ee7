import { announceLinkTrouble } from '@/store/linkNotices';
import { createNotices } from '@/store/notices';
import { Vault } from '@/store/vault';
import { connectedLink } from './memoryLink';
import { memoryServices } from './memoryServices';

/** What one store is opened with, on a phone in memory that is connected to a board in memory. */
export async function memoryContext(traits = {}) {
  const phone = memoryServices();
  const { link, transport } = await connectedLink(traits);
  const vault = new Vault(phone.services.storage, (problem) => {
    throw new Error(problem);
  });
  const context = { ...phone, vault, link, transport, notices: createNotices() };
  announceLinkTrouble(context);
  return context;
}
