import {openStore} from 'store/openStore';
import {createTestServices} from './createTestServices';

/** Opens a migrated store on `services`, which default to an empty phone. */
export async function createTestStore(services = createTestServices()) {
  return {store: await openStore(services), services};
}
