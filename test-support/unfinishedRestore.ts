import { createSimulator } from '../dev/simulator/createSimulator';
import { renderApp } from './renderApp';
import { createTestWallet } from './testWallet';

/** Renders a wallet that gets the newest page of its history, and never the older ones. */
export async function renderUnfinishedRestore() {
  const simulator = createSimulator();
  const { storage, sparkAddress: wallet } = await createTestWallet(simulator.control);
  await simulator.control.seedHistory({ wallet, rowCount: 80 });
  let pageCount = 0;
  const fetchFirstPageOnly: typeof fetch = (url, init) =>
    String(url).endsWith('/getTransfers') && ++pageCount > 1
      ? Promise.reject(new TypeError('Network request failed'))
      : simulator.fetch(url, init);
  await renderApp({ simulator: { ...simulator, fetch: fetchFirstPageOnly }, storage });
}
