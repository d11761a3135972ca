export type Network = 'mainnet' | 'regtest';
