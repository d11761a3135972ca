import type { EncodedNetwork } from './paymentInput';

const NETWORK_SUFFIXES: Record<EncodedNetwork, string> = {
  mainnet: '',
  regtest: 'rt',
  testnet: 't',
  signet: 's',
};

/** Returns the bech32m prefix of a Spark address or token identifier on `network`. */
export function getSparkPrefix(mainnetPrefix: string, network: EncodedNetwork): string {
  return mainnetPrefix + NETWORK_SUFFIXES[network];
}

export function findSparkNetwork(
  mainnetPrefix: string,
  prefix: string,
): EncodedNetwork | undefined {
  const networks = Object.keys(NETWORK_SUFFIXES) as EncodedNetwork[];
  return networks.find((network) => getSparkPrefix(mainnetPrefix, network) === prefix);
}
