import type { SparkWallet, SparkWalletProps } from '@buildonspark/spark-sdk';

/** The SDK calls that the app makes. React Native opens no event stream, so the app polls. */
export type SparkClient = Pick<
  SparkWallet,
  | 'cleanup'
  | 'createLightningInvoice'
  | 'experimental_syncWallet'
  | 'fulfillSparkInvoice'
  | 'getBalance'
  | 'getIdentityPublicKey'
  | 'getLightningReceiveRequest'
  | 'getLightningSendFeeEstimate'
  | 'getTransfer'
  | 'getTransfers'
  | 'payLightningInvoice'
  | 'queryTokenTransactionsByTxHashes'
  | 'queryTokenTransactionsWithFilters'
  | 'setPrivacyEnabled'
  | 'transfer'
  | 'transferTokens'
>;

/** The static side of the SDK's `SparkWallet` class. */
export interface SparkSdk {
  initialize(props: SparkWalletProps): Promise<{ wallet: SparkClient }>;
}

/** Evaluating the SDK's module is slow, so it is loaded on the first connection. */
export type LoadSparkSdk = () => Promise<SparkSdk>;

export type SparkResult<Method extends keyof SparkClient> = Awaited<
  ReturnType<SparkClient[Method]>
>;

/** The Lightning provider's record of a send. */
export type LightningSendRequest = Extract<
  SparkResult<'payLightningInvoice'>,
  { typename: string }
>;

export type LightningReceiveRequest = SparkResult<'createLightningInvoice'>;
